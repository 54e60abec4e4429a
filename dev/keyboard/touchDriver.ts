import type { KeyboardEvent, KeyTouchEvent } from '../../src/keyboard/events';
import type { Point } from '../../src/keyboard/touch/gestures';
import type { KeyboardViewModel, Tile, ViewUpdate } from '../../src/keyboard/view/viewModel';

/** The labels of the keys that lead from each page to the next: letters, numbers, symbols. */
const PAGE_KEY_LABELS = ['#+=', 'ABC', '123'];
/** Two page keys and Shift reach any character. */
const MAX_MODIFIER_TAP_COUNT = 3;

/** The update that follows `appear` has every section, so the result is always complete. */
export function applyViewUpdate(
  viewModel: KeyboardViewModel | null,
  update: ViewUpdate,
): KeyboardViewModel {
  return { ...viewModel, ...update } as KeyboardViewModel;
}

/**
 * A renderer without a screen: it keeps the view model and touches keys where they are drawn. It
 * needs no React, Node or DOM API, so it also drives the bundled script under `jsc`.
 */
export class TouchDriver {
  private viewModel: KeyboardViewModel | null = null;

  /** `onKeyTapped` runs after each tap; use it to let the host's timers fire. */
  constructor(
    readonly sendEvent: (event: KeyboardEvent) => void,
    private readonly onKeyTapped?: () => void,
  ) {}

  /** Call this from the host's `renderView`. */
  applyUpdate(update: ViewUpdate): void {
    this.viewModel = applyViewUpdate(this.viewModel, update);
  }

  getViewModel(): KeyboardViewModel {
    if (this.viewModel === null) {
      throw new Error('viewModel is null: send an appear event first');
    }
    return this.viewModel;
  }

  /** The bar's candidates in full, without the raw text and next-word suggestions. */
  getCandidateTexts(): string[] {
    return this.getViewModel()
      .bar.row.tiles.filter((tile) => tile.action?.kind === 'selectCandidate')
      .map((tile) => tile.accessibilityLabel);
  }

  /** A space is Space, `\b` is Backspace, and pages and Shift change as needed. */
  typeText(text: string): void {
    for (const character of text) {
      this.tapPoint(this.revealCharacter(character));
    }
  }

  /** Taps page keys and Shift until `character` is on screen, and returns the centre of its key. */
  revealCharacter(character: string): Point {
    for (let tapCount = 0; tapCount <= MAX_MODIFIER_TAP_COUNT; tapCount++) {
      const keyIndex = this.findKeyIndex((key) => typesCharacter(key, character));
      if (keyIndex >= 0) {
        return this.getCenter(keyIndex);
      }
      this.tapPoint(this.getCenter(this.findModifierIndex(character)));
    }
    throw new RangeError(`No key types the character with code point ${character.codePointAt(0)}`);
  }

  getKeyCenter(accessibilityLabel: string): Point {
    const keyIndex = this.findKeyIndex((key) => key.accessibilityLabel === accessibilityLabel);
    if (keyIndex < 0) {
      throw new RangeError(`No visible key has accessibilityLabel "${accessibilityLabel}"`);
    }
    return this.getCenter(keyIndex);
  }

  tapKey(accessibilityLabel: string): void {
    this.tapPoint(this.getKeyCenter(accessibilityLabel));
  }

  tapPoint(point: Point): void {
    this.sendTouch('touchStart', point);
    this.sendTouch('touchEnd', point);
    this.onKeyTapped?.();
  }

  sendTouch(kind: KeyTouchEvent['kind'], { x, y }: Point, touchId: number = 0): void {
    this.sendEvent({ kind, touchId, x, y });
  }

  private findModifierIndex(character: string): number {
    const shiftIndex = this.findKeyIndex(({ icon }) => /^shift|^capslock\.fill/.test(icon ?? ''));
    if (shiftIndex >= 0 && /[a-z]/i.test(character)) {
      return shiftIndex;
    }
    const pageKeyIndexes = PAGE_KEY_LABELS.map((label) =>
      this.findKeyIndex((key) => key.label === label),
    );
    return pageKeyIndexes.filter((index) => index >= 0)[0];
  }

  private findKeyIndex(isMatch: (key: Tile) => boolean): number {
    return this.getViewModel().keys.findIndex(isMatch);
  }

  private getCenter(keyIndex: number): Point {
    const { x, y, width, height } = this.getViewModel().geometry.keyFrames[keyIndex];
    return { x: x + width / 2, y: y + height / 2 };
  }
}

function typesCharacter(key: Tile, character: string): boolean {
  switch (character) {
    case ' ':
      return key.styleName === 'spaceKey';
    case '\b':
      return key.icon === 'delete.left';
    default:
      return key.label === character;
  }
}
