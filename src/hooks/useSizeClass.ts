import { useWindowDimensions } from 'react-native';

// In points at the default text size; larger text makes a window count as smaller.
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 800;
const MAX_REGULAR_HEIGHT = 1000;

type SizeClass = Readonly<{
  isNarrow: boolean;
  /** A phone with a Home button, or any phone in landscape. */
  isShort: boolean;
  /** A tablet in portrait. */
  isTall: boolean;
}>;

export function useSizeClass(): SizeClass {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.max(1, fontScale);
  return {
    isNarrow: width / textScale < MIN_REGULAR_WIDTH,
    isShort: height / textScale < MIN_REGULAR_HEIGHT,
    isTall: height / textScale > MAX_REGULAR_HEIGHT,
  };
}
