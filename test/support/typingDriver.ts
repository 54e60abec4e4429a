import { createFakeDevice, type FakeDevice } from '../../dev/fakes/fakeDevice';
import { createFakeKeyboardHost } from '../../dev/fakes/fakeKeyboardHost';
import { createFakeTextField, type FakeTextField } from '../../dev/fakes/fakeTextField';
import { createFakeTimers, type FakeTimers } from '../../dev/fakes/fakeTimers';
import type { FieldBehaviour } from '../../dev/fakes/fieldBehaviour';
import { createInputSession } from '../../src/keyboard/input/createInputSession';
import type { InputAction, InputSession, InputSnapshot } from '../../src/keyboard/input/types';

/** An ordinary typing pace: every commit and host callback finishes before the next key. */
const KEY_INTERVAL_MS = 200;

const SPECIAL_KEY_ACTIONS: Readonly<Record<string, InputAction | undefined>> = {
  ' ': { kind: 'pressSpace' },
  '\n': { kind: 'pressReturn' },
  '⌫': { kind: 'pressBackspace', isRepeat: false },
};

type TypingDriverOptions = Readonly<{
  lexicon: ArrayBuffer;
  /** Pass the same device again to simulate another keyboard process. */
  device?: FakeDevice;
  fieldBehaviour?: Partial<FieldBehaviour>;
}>;

/** An input session that has appeared over an empty fake field. */
export type TypingDriver = Readonly<{
  device: FakeDevice;
  field: FakeTextField;
  timers: FakeTimers;
  session: InputSession;
  openedUrls: readonly string[];
  getSnapshot(): InputSnapshot;
  performAction(action: InputAction, intervalMs?: number): void;
  /** One key per character: a space is Space, `\n` is Return and `⌫` is Backspace. */
  typeText(text: string, intervalMs?: number): void;
  /** Taps the bar's candidate with this text. */
  tapCandidate(text: string): void;
  /** Dismisses the keyboard, which saves its records, and shows it, which reads the app's. */
  reopenKeyboard(): void;
}>;

export function createTypingDriver(options: TypingDriverOptions): TypingDriver {
  const { lexicon, device = createFakeDevice(), fieldBehaviour } = options;
  const timers = createFakeTimers(device.clock);
  const { startTimer } = timers;
  const field = createFakeTextField(startTimer, fieldBehaviour);
  const openedUrls: string[] = [];
  const host = createFakeKeyboardHost({
    device,
    field,
    lexicon,
    startTimer,
    onOpenUrl: (url) => openedUrls.push(url),
  });
  const session = createInputSession(host, () => {});
  field.subscribeToTextChanges(session.handleTextChange);
  session.handleAppearance();

  function performAction(action: InputAction, intervalMs = KEY_INTERVAL_MS): void {
    session.handleAction(action);
    if (intervalMs > 0) {
      timers.advanceTime(intervalMs);
    }
  }

  function typeText(text: string, intervalMs = KEY_INTERVAL_MS): void {
    for (const character of text) {
      const action = SPECIAL_KEY_ACTIONS[character] ?? { kind: 'typeCharacter', character };
      performAction(action, intervalMs);
    }
  }

  function tapCandidate(text: string): void {
    const { candidates } = session.getSnapshot();
    if (!candidates.includes(text)) {
      throw new Error(`text must be one of [${candidates.join(', ')}]; received ${text}`);
    }
    performAction({ kind: 'selectCandidate', index: candidates.indexOf(text) });
  }

  function reopenKeyboard(): void {
    session.handleDisappearance();
    session.handleAppearance();
  }

  return {
    device,
    field,
    timers,
    session,
    openedUrls,
    getSnapshot: session.getSnapshot,
    performAction,
    typeText,
    tapCandidate,
    reopenKeyboard,
  };
}
