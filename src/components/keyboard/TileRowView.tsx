import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';

import type { TileRow } from '../../keyboard/view/viewModel';
import { getFrameStyle } from './frameStyle';
import { TileButton, type TileGroupProps } from './TileButton';

const FADE_OPACITIES = [0.1, 0.25, 0.4, 0.55, 0.7, 0.8, 0.9, 1];

/** A gradient from transparent to `color`, made of strips. */
function EdgeFade({ color, width }: Readonly<{ color: string; width: number }>): ReactElement {
  return (
    <View style={[styles.fade, { width }]}>
      {FADE_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.fadeStrip, { backgroundColor: color, opacity }]} />
      ))}
    </View>
  );
}

export function TileRowView({
  row,
  ...groupProps
}: TileGroupProps & Readonly<{ row: TileRow }>): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [tileLayouts, setTileLayouts] = useState<Record<number, LayoutRectangle | undefined>>({});
  const { x = 0, width = 0 } = tileLayouts[row.focusedIndex] ?? {};
  const scrollOffset = Math.max(x + (width - row.frame.width) / 2, 0);
  const tileFrameStyle = { flexGrow: 1, minWidth: row.minTileWidth, paddingVertical: row.insetY };

  useEffect(() => {
    scrollView.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [row, scrollOffset]);

  return (
    <View style={getFrameStyle(row.frame)} testID="candidate-bar">
      <ScrollView
        ref={scrollView}
        contentContainerStyle={{ gap: row.spacing, paddingRight: row.fadeWidth }}
        horizontal
        showsHorizontalScrollIndicator={false}
      >
        {row.tiles.map((tile, index) => (
          <View
            // A long press replaces candidates with segments, which must not inherit the touch.
            key={`${tile.action?.kind}-${index}`}
            onLayout={({ nativeEvent: { layout } }) =>
              setTileLayouts((layouts) => ({ ...layouts, [index]: layout }))
            }
          >
            <TileButton {...groupProps} tile={tile} longPress={row} style={tileFrameStyle} />
          </View>
        ))}
      </ScrollView>
      <EdgeFade color={groupProps.theme.backgroundColor} width={row.fadeWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  fadeStrip: { flex: 1 },
});
