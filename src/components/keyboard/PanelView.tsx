import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { Panel } from '../../keyboard/view/viewModel';
import { getFrameStyle } from './frameStyle';
import { FramedTileButtons, type TileGroupProps } from './TileButton';

export function PanelView({
  panel,
  ...groupProps
}: TileGroupProps & Readonly<{ panel: Panel }>): ReactElement {
  return (
    <>
      <ScrollView
        key={panel.contentId}
        contentContainerStyle={{ height: panel.contentHeight }}
        showsVerticalScrollIndicator={false}
        style={getFrameStyle(panel.scrollFrame)}
        testID="candidate-panel"
      >
        <FramedTileButtons {...groupProps} tiles={panel.cells} />
      </ScrollView>
      <FramedTileButtons {...groupProps} tiles={panel.buttons} />
    </>
  );
}
