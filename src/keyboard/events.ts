import type { ColorScheme } from '../theme/colors';
import type { InputAction } from './input/types';

export type KeyboardEnvironment = Readonly<{
  /** Of the keyboard's own view, in points. A floating tablet keyboard is 320 wide. */
  width: number;
  idiom: 'phone' | 'tablet';
  /** Of the screen. */
  orientation: 'portrait' | 'landscape';
  /** The system's appearance, before the theme setting is applied. */
  colorScheme: ColorScheme;
  /** The device's first preferred language as a BCP 47 tag, such as `th-TH`. */
  languageTag: string;
  /** `needsInputModeSwitchKey`. */
  needsGlobeKey: boolean;
  /** The Dynamic Type multiplier; 1 at the default size. */
  fontScale: number;
}>;

/** For layouts that are built without a device to measure. */
export const STANDARD_PHONE_ENVIRONMENT: KeyboardEnvironment = {
  width: 390,
  idiom: 'phone',
  orientation: 'portrait',
  colorScheme: 'light',
  languageTag: 'en',
  needsGlobeKey: true,
  fontScale: 1,
};

/** `x` and `y` are in points from the keyboard's top-left corner. */
export type KeyTouchEvent = Readonly<{
  kind: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';
  /** Any integer that is unique among the touches in progress. */
  touchId: number;
  x: number;
  y: number;
}>;

/** Everything that a renderer reports, as plain JSON. */
export type KeyboardEvent =
  | KeyTouchEvent
  | Readonly<
      | { kind: 'appear'; environment: KeyboardEnvironment }
      /** May be sent on every layout pass: an unchanged environment renders nothing. */
      | { kind: 'environmentChange'; environment: KeyboardEnvironment }
      | { kind: 'disappear' }
      /** The host's `textDidChange`. */
      | { kind: 'textChange' }
      /** VoiceOver activated a key, or a touch started on the system's input mode control. */
      | { kind: 'activateKey'; keyIndex: number }
      /** A tile's `action` or `longPressAction`. */
      | { kind: 'performAction'; action: InputAction }
    >;
