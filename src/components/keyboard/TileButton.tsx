import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps, type ViewStyle } from 'react-native';

import type {
  FramedTile,
  KeyboardTheme,
  Tile,
  TileAction,
  TileRow,
} from '../../keyboard/view/viewModel';
import { getFrameStyle } from './frameStyle';
import { TileFace } from './TileFace';

/** What every group of tappable tiles needs. */
export type TileGroupProps = Readonly<{
  theme: KeyboardTheme;
  onAction(action: TileAction): void;
}>;

type TileButtonProps = TileGroupProps &
  Readonly<{
    tile: Tile;
    style: ViewStyle;
    longPress?: Pick<TileRow, 'longPressLabel' | 'longPressDurationMs'>;
  }>;

function getLongPressProps({ tile, longPress, onAction }: TileButtonProps): PressableProps {
  const { longPressAction } = tile;
  if (longPress === undefined || longPressAction === undefined) {
    return {};
  }
  return {
    accessibilityActions: [{ name: 'longpress', label: longPress.longPressLabel }],
    delayLongPress: longPress.longPressDurationMs,
    onAccessibilityAction: () => onAction(longPressAction),
    onLongPress: () => onAction(longPressAction),
  };
}

export function TileButton(props: TileButtonProps): ReactElement {
  const { tile, theme, style, onAction } = props;
  const { action } = tile;
  const tileStyle = theme.tileStyles[tile.styleName];
  if (action === undefined) {
    return (
      <View accessible aria-label={tile.accessibilityLabel} style={style}>
        <TileFace tile={tile} tileStyle={tileStyle} />
      </View>
    );
  }
  return (
    <Pressable
      {...getLongPressProps(props)}
      aria-label={tile.accessibilityLabel}
      aria-selected={tile.isSelected}
      onPress={() => onAction(action)}
      role="button"
      style={style}
    >
      {({ pressed }) => <TileFace tile={tile} tileStyle={tileStyle} isPressed={pressed} />}
    </Pressable>
  );
}

export function FramedTileButtons({
  tiles,
  ...groupProps
}: TileGroupProps & Readonly<{ tiles: readonly FramedTile[] }>): ReactElement[] {
  return tiles.map(({ frame, tile }, index) => (
    <TileButton {...groupProps} key={index} tile={tile} style={getFrameStyle(frame)} />
  ));
}
