import type { ReactElement } from 'react';
import { View, type GestureResponderHandlers } from 'react-native';

import type { KeyboardViewModel } from '../../keyboard/view/viewModel';
import { getFrameStyle } from './frameStyle';
import { TileFace } from './TileFace';

type KeyAreaProps = Readonly<{
  viewModel: KeyboardViewModel;
  touchHandlers?: GestureResponderHandlers;
  onActivateKey(keyIndex: number): void;
}>;

export function KeyArea({ viewModel, touchHandlers, onActivateKey }: KeyAreaProps): ReactElement {
  const { theme, geometry, keys, spaceLabel, feedback } = viewModel;
  const { touchFrame, keyFrames, spaceKeyIndex } = geometry;
  return (
    <View {...touchHandlers} style={getFrameStyle(touchFrame)} testID="keys">
      {keys.map((key, index) => (
        <View
          key={index}
          accessibilityRole="keyboardkey"
          accessible
          aria-label={key.accessibilityLabel}
          aria-selected={key.isSelected}
          onAccessibilityTap={() => onActivateKey(index)}
          style={getFrameStyle({ ...keyFrames[index], y: keyFrames[index].y - touchFrame.y })}
        >
          <TileFace
            tile={index === spaceKeyIndex ? { ...key, label: spaceLabel } : key}
            tileStyle={theme.tileStyles[key.styleName]}
            isPressed={feedback.pressedKeyIndexes.includes(index)}
            contentOpacity={feedback.keyContentOpacity}
          />
        </View>
      ))}
    </View>
  );
}
