import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderHandlers } from 'react-native';

import type { KeyboardEvent } from '../../keyboard/events';
import type { KeyboardViewModel } from '../../keyboard/view/viewModel';
import { getFrameStyle } from './frameStyle';
import { KeyArea } from './KeyArea';
import { PanelView } from './PanelView';
import { FramedTileButtons, type TileGroupProps } from './TileButton';
import { TileFace } from './TileFace';
import { TileRowView } from './TileRowView';

type KeyboardViewProps = Readonly<{
  viewModel: KeyboardViewModel;
  /** Receives taps on tiles and VoiceOver's key activations. */
  onEvent?(event: KeyboardEvent): void;
  /** Attached to the area of the keys, to collect its raw touches. */
  keyTouchHandlers?: GestureResponderHandlers;
}>;

/** The React Native renderer of the view model that UIKit renders in the extension. */
export function KeyboardView({
  viewModel,
  onEvent,
  keyTouchHandlers,
}: KeyboardViewProps): ReactElement {
  const { theme, geometry, bar, panel } = viewModel;
  const { preview } = viewModel.feedback;
  const size = { width: geometry.touchFrame.width, height: geometry.height };
  const groupProps: TileGroupProps = {
    theme,
    onAction: (action) => onEvent?.({ kind: 'performAction', action }),
  };
  return (
    <View style={[size, { backgroundColor: theme.backgroundColor }]}>
      <TileRowView {...groupProps} row={bar.row} />
      <FramedTileButtons {...groupProps} tiles={bar.accessories} />
      {panel.isVisible ? (
        <PanelView {...groupProps} panel={panel} />
      ) : (
        <KeyArea
          viewModel={viewModel}
          touchHandlers={keyTouchHandlers}
          onActivateKey={(keyIndex) => onEvent?.({ kind: 'activateKey', keyIndex })}
        />
      )}
      {preview !== undefined && (
        <View
          aria-hidden
          style={[getFrameStyle(preview.frame), styles.preview]}
          testID="key-preview"
        >
          <TileFace tile={preview.tile} tileStyle={theme.tileStyles[preview.tile.styleName]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { pointerEvents: 'none' },
});
