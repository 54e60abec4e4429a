import { useWindowDimensions } from 'react-native';

/** In points at the default text size. Every iPhone with Face ID is taller in portrait. */
const MIN_REGULAR_HEIGHT = 800;

/** True on small phones, in landscape and with large text, where the main control comes first. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
