import type { ViewStyle } from 'react-native';

import type { Frame } from '../../keyboard/view/viewModel';

export function getFrameStyle({ x, y, width, height }: Frame): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
