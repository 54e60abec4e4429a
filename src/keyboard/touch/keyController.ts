import type { CancelTimer, ExtensionServices } from '../host';
import type { InputSession, InputSnapshot } from '../input/types';
import { getHomePage } from '../layout/fieldKeys';
import type { Key, KeyPage } from '../layout/keys';
import { INITIAL_KEY_STATE, resolveCharacter, type KeyState } from '../layout/keyState';

/** The longest interval between two presses of Shift that locks it. */
const DOUBLE_TAP_INTERVAL_MS = 350;

/** Turns key presses into input actions, and keeps the page, shift and digit state. */
export class KeyController {
  state: KeyState = INITIAL_KEY_STATE;

  private homePage: KeyPage = INITIAL_KEY_STATE.page;
  /** `used` means that a character was typed while a finger rested on Shift. */
  private shiftHold: 'none' | 'unused' | 'used' = 'none';
  /** Set while another press of Shift would lock it. */
  private cancelDoubleTapTimer: CancelTimer | null = null;

  constructor(
    private readonly session: InputSession,
    private readonly extension: ExtensionServices,
  ) {}

  /** Prepares for a newly focused field. */
  resetState(): void {
    this.closeDoubleTapWindow();
    this.homePage = getHomePage(this.session.getSnapshot().traits.keyboardType);
    this.state = { ...this.state, page: this.homePage, shift: 'off' };
  }

  /** The focus can move to a field of another type while the keyboard stays on screen. */
  synchronizeWithField({ traits, mode }: InputSnapshot): void {
    if (getHomePage(traits.keyboardType) !== this.homePage) {
      this.resetState();
    }
    if (mode === 'plainLatin' && this.state.usesThaiDigits) {
      this.state = { ...this.state, usesThaiDigits: false };
    }
  }

  pressKey(key: Key): void {
    const followsShift = this.cancelDoubleTapTimer !== null;
    this.closeDoubleTapWindow();
    switch (key.kind) {
      case 'character':
        return this.typeCharacter(key.character);
      case 'tab':
        return this.typeCharacter('\t');
      case 'space':
        this.session.handleAction({ kind: 'pressSpace' });
        return this.showPage(this.homePage);
      case 'return':
        this.session.handleAction({ kind: 'pressReturn' });
        return this.showPage(this.homePage);
      case 'backspace':
        return this.session.handleAction({ kind: 'pressBackspace', isRepeat: false });
      case 'shift':
        return followsShift ? this.setShift('locked') : this.toggleShift();
      case 'capsLock':
        return this.setShift(this.state.shift === 'locked' ? 'off' : 'locked');
      case 'page':
        return this.showPage(key.page);
      case 'thaiDigits':
        this.state = { ...this.state, usesThaiDigits: !this.state.usesThaiDigits };
        return;
      case 'englishMode':
        return this.session.handleAction({ kind: 'toggleEnglishMode' });
      case 'globe':
        return this.session.handleAction({ kind: 'endComposition' });
      case 'dismiss':
        this.session.handleAction({ kind: 'endComposition' });
        return this.extension.dismissKeyboard();
    }
  }

  showPage(page: KeyPage): void {
    if (page !== this.state.page) {
      this.state = { ...this.state, page };
      this.consumeShift();
    }
  }

  /** Keeps Shift on for every character until `releaseShift`. */
  holdShift(): void {
    this.shiftHold = 'unused';
  }

  releaseShift(): void {
    if (this.shiftHold === 'used') {
      this.consumeShift();
    }
    this.shiftHold = 'none';
  }

  private typeCharacter(character: string): void {
    this.session.handleAction({
      kind: 'typeCharacter',
      character: resolveCharacter(character, this.state),
    });
    if (this.shiftHold === 'none') {
      this.consumeShift();
    } else {
      this.shiftHold = 'used';
    }
    // An apostrophe is nearly always followed by a letter.
    if (character === "'") {
      this.showPage(this.homePage);
    }
  }

  private toggleShift(): void {
    if (this.state.shift !== 'locked') {
      this.cancelDoubleTapTimer = this.extension.startTimer(DOUBLE_TAP_INTERVAL_MS, () => {
        this.cancelDoubleTapTimer = null;
      });
    }
    this.setShift(this.state.shift === 'off' ? 'on' : 'off');
  }

  private consumeShift(): void {
    if (this.state.shift === 'on') {
      this.setShift('off');
    }
  }

  private setShift(shift: KeyState['shift']): void {
    this.state = { ...this.state, shift };
  }

  private closeDoubleTapWindow(): void {
    this.cancelDoubleTapTimer?.();
    this.cancelDoubleTapTimer = null;
  }
}
