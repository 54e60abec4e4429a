import type { ExtensionServices } from '../host';
import type { InputAction } from '../input/types';
import { findNearestKey, type KeyLayout, type PositionedKey } from '../layout/keyLayout';
import type { KeyController } from './keyController';
import { startKeyRepeat } from './keyRepeat';

export type Point = Readonly<{ x: number; y: number }>;

export type GestureContext = Readonly<{
  keyController: KeyController;
  extension: ExtensionServices;
  getLayout(): KeyLayout;
  playHaptic(): void;
  /** Performs `action` and renders the result, so a timer may call it. */
  performAction(action: InputAction): void;
}>;

/** What one finger does between touching a key and lifting. */
export type Gesture = {
  /** The key to draw as pressed. */
  pressedKey: PositionedKey;
  isMovingCaret?: boolean;
  handleMove?(point: Point): void;
  handleRelease?(): void;
  handleCancel?(): void;
};

/** Shorter movements, in points, are the finger rolling and never change the key. */
const MIN_SLIDE_DISTANCE = 12;
/** Horizontal travel on Space, in points, that a hurried tap does not reach. */
const MIN_CARET_DRAG_DISTANCE = 24;
const POINTS_PER_CARET_STEP = 9;

/** A slide reaches only characters and Space, so that it cannot send a message by accident. */
function findSlideTarget(
  context: GestureContext,
  start: Point,
  point: Point,
): PositionedKey | null {
  if (Math.hypot(point.x - start.x, point.y - start.y) < MIN_SLIDE_DISTANCE) {
    return null;
  }
  const target = findNearestKey(context.getLayout(), point.x, point.y);
  return target.key.kind === 'character' || target.key.kind === 'space' ? target : null;
}

/** Acts on release, on the key that the finger has slid to. */
function startTap(context: GestureContext, startKey: PositionedKey, start: Point): Gesture {
  const gesture: Gesture = {
    pressedKey: startKey,
    handleMove: (point) => {
      gesture.pressedKey = findSlideTarget(context, start, point) ?? startKey;
    },
    handleRelease: () => context.keyController.pressKey(gesture.pressedKey.key),
  };
  return gesture;
}

/** A tap, until the finger travels far enough sideways to move the caret instead. */
function startSpaceDrag(context: GestureContext, spaceKey: PositionedKey, start: Point): Gesture {
  let anchorX = start.x;

  function moveCaret(x: number): void {
    const characterCount = Math.trunc((x - anchorX) / POINTS_PER_CARET_STEP);
    if (characterCount !== 0) {
      anchorX += characterCount * POINTS_PER_CARET_STEP;
      context.performAction({ kind: 'moveCaret', characterCount });
    }
  }

  const gesture: Gesture = {
    pressedKey: spaceKey,
    handleMove: (point) => {
      const distanceX = point.x - start.x;
      if (!gesture.isMovingCaret && Math.abs(distanceX) >= MIN_CARET_DRAG_DISTANCE) {
        gesture.isMovingCaret = true;
        // Reaching the threshold is the first step.
        anchorX += Math.sign(distanceX) * (MIN_CARET_DRAG_DISTANCE - POINTS_PER_CARET_STEP);
      }
      if (gesture.isMovingCaret) {
        gesture.pressedKey = spaceKey;
        moveCaret(point.x);
      } else {
        gesture.pressedKey = findSlideTarget(context, start, point) ?? spaceKey;
      }
    },
    handleRelease: () => {
      if (!gesture.isMovingCaret) {
        context.keyController.pressKey(gesture.pressedKey.key);
      }
    },
  };
  return gesture;
}

function startBackspaceHold(context: GestureContext, backspaceKey: PositionedKey): Gesture {
  context.keyController.pressKey(backspaceKey.key);
  const stopRepeat = startKeyRepeat(context.extension, () =>
    context.performAction({ kind: 'pressBackspace', isRepeat: true }),
  );
  return { pressedKey: backspaceKey, handleRelease: stopRepeat, handleCancel: stopRepeat };
}

/** Acts at once. Sliding on to a character types it and restores the previous page. */
function startModifierPress(
  context: GestureContext,
  startKey: PositionedKey,
  start: Point,
): Gesture {
  const { keyController } = context;
  const previousPage = keyController.state.page;
  keyController.pressKey(startKey.key);
  // A page key has just replaced the layout under the finger.
  const restingKey = findNearestKey(context.getLayout(), start.x, start.y);
  const gesture = startTap(context, restingKey, start);
  gesture.handleRelease = () => {
    const { pressedKey } = gesture;
    if (pressedKey !== restingKey && pressedKey.key.kind === 'character') {
      keyController.pressKey(pressedKey.key);
      keyController.showPage(previousPage);
    }
  };
  return gesture;
}

export function startGesture(context: GestureContext, start: Point): Gesture {
  const startKey = findNearestKey(context.getLayout(), start.x, start.y);
  switch (startKey.key.kind) {
    case 'space':
      return startSpaceDrag(context, startKey, start);
    case 'backspace':
      return startBackspaceHold(context, startKey);
    case 'page':
    case 'shift':
      return startModifierPress(context, startKey, start);
    case 'globe':
      // Edits made after the system starts to switch keyboards may be lost.
      context.keyController.pressKey(startKey.key);
      return { pressedKey: startKey };
    default:
      return startTap(context, startKey, start);
  }
}
