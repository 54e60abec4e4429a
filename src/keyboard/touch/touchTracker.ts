import type { KeyTouchEvent } from '../events';
import type { PositionedKey } from '../layout/keyLayout';
import { startGesture, type Gesture, type GestureContext } from './gestures';

export type TouchState = Readonly<{
  pressedKey: PositionedKey | null;
  heldShiftKey: PositionedKey | null;
  isMovingCaret: boolean;
}>;

type Touch = Readonly<{ touchId: number; gesture: Gesture }>;

/**
 * Routes raw touches to gestures. A new touch releases the previous one, so overlapping touches
 * type in the order in which they started. Only a finger on Shift outlasts a later touch.
 */
export class TouchTracker {
  private activeTouch: Touch | null = null;
  private shiftTouch: Touch | null = null;

  constructor(private readonly context: GestureContext) {}

  getState(): TouchState {
    return {
      pressedKey: this.activeTouch?.gesture.pressedKey ?? null,
      heldShiftKey: this.shiftTouch?.gesture.pressedKey ?? null,
      isMovingCaret: this.activeTouch?.gesture.isMovingCaret ?? false,
    };
  }

  handleTouch(event: KeyTouchEvent): void {
    if (event.kind === 'touchStart') {
      this.startTouch(event);
    } else if (event.touchId === this.activeTouch?.touchId) {
      this.continueGesture(this.activeTouch.gesture, event);
    } else if (event.touchId === this.shiftTouch?.touchId && event.kind !== 'touchMove') {
      this.releaseShift();
    }
  }

  cancelTouches(): void {
    this.activeTouch?.gesture.handleCancel?.();
    this.activeTouch = null;
    this.releaseShift();
  }

  private startTouch(event: KeyTouchEvent): void {
    const previousTouch = this.activeTouch;
    this.activeTouch = null;
    this.context.playHaptic();
    if (previousTouch?.gesture.pressedKey.key.kind === 'shift') {
      this.shiftTouch = previousTouch;
      this.context.keyController.holdShift();
    } else {
      previousTouch?.gesture.handleRelease?.();
    }
    this.activeTouch = { touchId: event.touchId, gesture: startGesture(this.context, event) };
  }

  private continueGesture(gesture: Gesture, event: KeyTouchEvent): void {
    if (event.kind === 'touchCancel') {
      this.activeTouch = null;
      gesture.handleCancel?.();
      return;
    }
    gesture.handleMove?.(event);
    if (event.kind === 'touchEnd') {
      this.activeTouch = null;
      gesture.handleRelease?.();
    }
  }

  private releaseShift(): void {
    this.shiftTouch = null;
    this.context.keyController.releaseShift();
  }
}
