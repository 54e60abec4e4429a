import { createEngine } from '../../engine/createEngine';
import type { Engine } from '../../engine/types';
import { createKeyboardLearning, type KeyboardLearning } from '../../learning/keyboardLearning';
import { createKeyboardPlan, type KeyboardPlan } from '../../plan/keyboardPlan';
import { DEFAULT_SETTINGS, readSettings, type Settings } from '../../settings/settings';
import type { CancelTimer, KeyboardHost } from '../host';
import type { InputSnapshot } from './types';

/** Files are written after a whole interval without input, so that no key waits for a write. */
const SAVE_INTERVAL_MS = 1000;

/** Everything that an input session loads from storage and saves to it. */
type SessionData = Readonly<{
  plan: KeyboardPlan;
  learning: KeyboardLearning;
  /** Null while the lexicon cannot be loaded. */
  getEngine(): Engine | null;
  getSettings(): Settings;
  getNotice(): InputSnapshot['notice'];
  /** Reads every record, and loads the lexicon unless it is loaded. */
  reload(): void;
  /** Call after each input: it postpones a save that is already scheduled. */
  scheduleSave(): void;
  save(): void;
}>;

function loadEngine(host: KeyboardHost): Engine | null {
  try {
    return createEngine(host.loadLexicon());
  } catch {
    return null;
  }
}

export function createSessionData(host: KeyboardHost): SessionData {
  const { extension } = host;
  let engine: Engine | null = null;
  let settings = DEFAULT_SETTINGS;
  let hasFullAccess = true;
  let cancelSaveTimer: CancelTimer | null = null;
  let isSavePostponed = false;
  const plan = createKeyboardPlan(host);
  const learning = createKeyboardLearning(host, extension.createUuid, (words) =>
    engine?.setLearnedEntries(words),
  );

  function save(): void {
    cancelSaveTimer?.();
    cancelSaveTimer = null;
    plan.save();
    learning.save();
  }

  function handleSaveTimeout(): void {
    cancelSaveTimer = null;
    if (isSavePostponed) {
      scheduleSave();
    } else {
      save();
    }
  }

  function scheduleSave(): void {
    isSavePostponed = cancelSaveTimer !== null;
    if (cancelSaveTimer === null && (plan.hasUnsavedChanges() || learning.hasUnsavedChanges())) {
      cancelSaveTimer = extension.startTimer(SAVE_INTERVAL_MS, handleSaveTimeout);
    }
  }

  function reload(): void {
    hasFullAccess = extension.hasFullAccess();
    settings = readSettings(host.groupFiles);
    plan.reload(hasFullAccess);
    learning.reload(hasFullAccess);
    if (engine === null) {
      engine = loadEngine(host);
      engine?.setLearnedEntries(learning.getWords());
    }
    scheduleSave();
  }

  function getNotice(): InputSnapshot['notice'] {
    if (engine === null) {
      return 'dictionaryUnavailable';
    }
    if (hasFullAccess) {
      return null;
    }
    const status = plan.getStatus();
    return status.kind === 'free' && status.trialState !== 'ended' ? 'fullAccess' : null;
  }

  return {
    plan,
    learning,
    getEngine: () => engine,
    getSettings: () => settings,
    getNotice,
    reload,
    scheduleSave,
    save,
  };
}
