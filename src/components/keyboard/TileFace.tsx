import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle, type ViewStyle } from 'react-native';

import type { Tile, TileStyle } from '../../keyboard/view/viewModel';
import {
  detectScript,
  LATIN_FONTS,
  THAI_FONTS,
  THAI_LINE_HEIGHT_RATIO,
} from '../../theme/typography';
import { KeyboardIcon } from './KeyboardIcon';

const LATIN_LINE_HEIGHT_RATIO = 1.25;
const MIN_FONT_SCALE = 0.6;

type TileFaceProps = Readonly<{
  tile: Tile;
  tileStyle: TileStyle;
  isPressed?: boolean;
  contentOpacity?: number;
}>;

function getTextStyle(
  text: string,
  fontSize: number,
  fontWeight: TileStyle['fontWeight'],
  color: string,
): TextStyle {
  const isThai = detectScript(text) === 'thai';
  const fonts = isThai ? THAI_FONTS : LATIN_FONTS;
  return {
    color,
    fontSize,
    fontFamily: fonts[fontWeight === 'semibold' ? 'semiBold' : fontWeight],
    lineHeight: Math.ceil(fontSize * (isThai ? THAI_LINE_HEIGHT_RATIO : LATIN_LINE_HEIGHT_RATIO)),
    userSelect: 'none',
  };
}

function getSurfaceStyle(tileStyle: TileStyle, isPressed: boolean): ViewStyle {
  const { shadowOffsetY, shadowRadius, shadowColor } = tileStyle;
  const offsetY = isPressed ? tileStyle.pressedOffsetY : 0;
  return {
    backgroundColor: isPressed ? tileStyle.pressedFillColor : tileStyle.fillColor,
    borderColor: tileStyle.borderColor,
    borderRadius: tileStyle.cornerRadius,
    borderWidth: tileStyle.borderWidth,
    // A CSS blur radius is twice Core Animation's shadow radius.
    boxShadow: `0 ${shadowOffsetY - offsetY}px ${2 * shadowRadius}px ${shadowColor}`,
    flexDirection: tileStyle.iconPlacement === 'leading' ? 'row-reverse' : 'row',
    gap: tileStyle.iconSpacing,
    paddingHorizontal: tileStyle.paddingX,
    transform: [{ translateY: offsetY }],
  };
}

function TileText({ tile, tileStyle, contentOpacity }: TileFaceProps): ReactElement {
  const { label = '', caption } = tile;
  const { fontSize, fontWeight, textColor, maxLineCount } = tileStyle;
  return (
    <View style={[styles.text, { opacity: contentOpacity }]}>
      <Text
        adjustsFontSizeToFit
        allowFontScaling={false}
        minimumFontScale={MIN_FONT_SCALE}
        numberOfLines={maxLineCount}
        style={[
          getTextStyle(label, fontSize, fontWeight, textColor),
          maxLineCount === 1 && styles.centered,
        ]}
      >
        {label}
      </Text>
      {caption !== undefined && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            getTextStyle(caption, tileStyle.captionFontSize, 'regular', tileStyle.captionColor),
            styles.caption,
          ]}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

/** Draws a tile so that it fills its parent. */
export const TileFace = memo(function TileFace(props: TileFaceProps): ReactElement {
  const { tile, tileStyle, isPressed = false, contentOpacity } = props;
  const { dividerHeight, dividerColor, iconSize, textColor } = tileStyle;
  return (
    <View style={[styles.surface, getSurfaceStyle(tileStyle, isPressed)]}>
      {tile.label !== undefined && <TileText {...props} />}
      {tile.icon !== undefined && (
        <View style={{ opacity: contentOpacity }}>
          <KeyboardIcon name={tile.icon} pointSize={iconSize} color={textColor} />
        </View>
      )}
      {dividerHeight > 0 && (
        <View style={[styles.divider, { height: dividerHeight, backgroundColor: dividerColor }]} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // A touch is lost if its target unmounts, as a label does when the page changes under a finger.
  surface: { pointerEvents: 'none', flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  // Overlaps the space that a Thai line keeps below its lowest marks.
  caption: { marginTop: -2, marginBottom: 2, textAlign: 'center' },
  divider: { position: 'absolute', right: 0, width: 1 },
});
