import identifiers from '../../identifiers.json';
import { createTextField } from '../document/textField';
import type { KeyboardHost } from '../host';
import { DEFAULT_TRAITS, requiresPlainLatin } from './fieldTraits';
import { commitFullBuffer } from './keyActions';
import { applyLatinAction } from './latinActions';
import { completesLatinToken } from './latinToken';
import { createSessionData } from './sessionData';
import { createBarContent, EMPTY_BAR_CONTENT, reuseUnchangedFields } from './snapshot';
import { IDLE_STATE, type InputState, type TypingContext } from './state';
import { applyThaiAction } from './thaiActions';
import type { InputAction, InputSession, InputSnapshot } from './types';

const UNLOCK_URL = `${identifiers.urlScheme}://unlock`;

/** `onChange` reports a new snapshot that no call caused: a timer, or the result of `openUrl`. */
export function createInputSession(host: KeyboardHost, onChange: () => void): InputSession {
  const data = createSessionData(host);
  const { plan, learning } = data;
  const field = createTextField(host, () => {
    runQueuedActions();
    onChange();
  });
  /** Actions wait here while a commit is unfinished. */
  const queuedActions: InputAction[] = [];
  let state: InputState = IDLE_STATE;
  let traits = DEFAULT_TRAITS;
  let isEnglishMode = false;
  let limitBanner: InputSnapshot['banner'] = 'limitReached';
  let snapshot: InputSnapshot | null = null;
  let isSnapshotStale = true;

  function getMode(): InputSnapshot['mode'] {
    if (data.getEngine() === null || requiresPlainLatin(traits)) {
      return 'plainLatin';
    }
    return isEnglishMode ? 'english' : 'thai';
  }

  /** Null unless the mode is `thai`. */
  function getTypingContext(): TypingContext | null {
    const engine = getMode() === 'thai' ? data.getEngine() : null;
    return engine === null ? null : { engine, field, plan, learning, settings: data.getSettings() };
  }

  function resetInput(): void {
    queuedActions.length = 0;
    field.reset();
    state = IDLE_STATE;
    isSnapshotStale = true;
  }

  /** Ends the composition when the host app has changed the field, and then returns true. */
  function detectHostChange(isCallback: boolean): boolean {
    const previousMode = getMode();
    traits = host.proxy.getInputTraits();
    isSnapshotStale = true;
    const hasChanged = getMode() !== previousMode || field.wasChangedByHost(isCallback);
    if (hasChanged) {
      resetInput();
    }
    return hasChanged;
  }

  function openUnlockScreen(): void {
    host.extension.openUrl(UNLOCK_URL, (didOpen) => {
      limitBanner = didOpen ? 'limitReached' : 'openAppManually';
      isSnapshotStale = true;
      onChange();
    });
  }

  function applyTypingAction(action: InputAction): void {
    const context = getTypingContext();
    if (context === null) {
      applyLatinAction(field, state, action, getMode() === 'english');
      state = IDLE_STATE;
      return;
    }
    const stateAfterCommit =
      action.kind === 'typeCharacter' ? commitFullBuffer(context, state, action.character) : null;
    if (stateAfterCommit === null) {
      state = applyThaiAction(context, state, action);
    } else {
      // The letter starts the next buffer once the field shows the commit.
      state = stateAfterCommit;
      queuedActions.unshift(action);
    }
  }

  function endComposition(): void {
    if (
      state.kind !== 'idle' &&
      completesLatinToken(state.composition.token, state.composition.buffer)
    ) {
      applyTypingAction({ kind: 'selectRawText' });
    }
    field.unmarkText();
    state = IDLE_STATE;
  }

  /** A half-typed word continues in the other mode; a finished one keeps its pending space. */
  function toggleEnglishMode(): void {
    const unspacedWordKind = state.kind === 'idle' ? state.unspacedWordKind : null;
    applyTypingAction({ kind: 'selectRawText' });
    isEnglishMode = !isEnglishMode;
    state = { ...IDLE_STATE, unspacedWordKind };
  }

  function applyAction(action: InputAction): void {
    switch (action.kind) {
      case 'pressLimitBanner':
        return openUnlockScreen();
      case 'toggleEnglishMode':
        return toggleEnglishMode();
      case 'moveCaret':
        endComposition();
        return field.moveCaret(action.characterCount);
      case 'endComposition':
        return endComposition();
      default:
        return applyTypingAction(action);
    }
  }

  function runQueuedActions(): void {
    while (queuedActions.length > 0 && !field.hasQueuedEdits()) {
      const [action] = queuedActions.splice(0, 1);
      const isOutdated = detectHostChange(false) && action.kind === 'selectSuggestion';
      if (!isOutdated) {
        plan.updateTrial();
        applyAction(action);
        data.scheduleSave();
      }
    }
  }

  function getSnapshot(): InputSnapshot {
    if (snapshot === null || isSnapshotStale) {
      const context = getTypingContext();
      const next: InputSnapshot = {
        settings: data.getSettings(),
        traits,
        mode: getMode(),
        banner: context !== null && plan.getRemainingWordCount() === 0 ? limitBanner : null,
        notice: data.getNotice(),
        ...(context === null ? EMPTY_BAR_CONTENT : createBarContent(context, state)),
      };
      snapshot = snapshot === null ? next : reuseUnchangedFields(snapshot, next);
      isSnapshotStale = false;
    }
    return snapshot;
  }

  return {
    handleAppearance: () => {
      data.reload();
      traits = host.proxy.getInputTraits();
      limitBanner = 'limitReached';
      resetInput();
    },
    handleDisappearance: () => {
      while (field.hasQueuedEdits()) {
        field.flushQueuedEdits();
        runQueuedActions();
      }
      resetInput();
      data.save();
    },
    handleTextChange: () => {
      detectHostChange(true);
    },
    handleAction: (action) => {
      queuedActions.push(action);
      runQueuedActions();
    },
    getSnapshot,
  };
}
