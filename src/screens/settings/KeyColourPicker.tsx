import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { getEdgeStyle } from '../../components/raisedStyle';
import { useStrings } from '../../hooks/useStrings';
import { useTheme } from '../../hooks/useTheme';
import { KEY_COLOURS, type KeyColour } from '../../settings/settings';
import { getKeyboardPalette } from '../../theme/keyboardPalettes';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';

/** Eight 44-point targets do not fit across a phone, so they wrap as two groups of four. */
const SWATCH_GROUPS = [KEY_COLOURS.slice(0, 4), KEY_COLOURS.slice(4)];

type SwatchProps = Readonly<{ keyColour: KeyColour; isSelected: boolean; onPress(): void }>;

function Swatch({ keyColour, isSelected, onPress }: SwatchProps): ReactElement {
  const { colorScheme } = useTheme();
  const strings = useStrings().settings;
  const palette = getKeyboardPalette(keyColour, colorScheme);
  // The most saturated surface of each palette tells the presets apart best.
  const faceColor = colorScheme === 'light' ? palette.background : palette.key;
  const edgeColor = isSelected ? palette.highlight : palette.modifierKey;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={strings.keyColours[keyColour]}
      onPress={onPress}
      style={({ pressed }) => [
        styles.swatch,
        { backgroundColor: faceColor, borderColor: isSelected ? palette.highlight : faceColor },
        getEdgeStyle(edgeColor, pressed || isSelected),
      ]}
    >
      {isSelected ? (
        <Ionicons name="checkmark" size={22} color={palette.highlight} />
      ) : (
        <AppText variant="word" allowFontScaling={false} style={{ color: palette.highlight }}>
          ก
        </AppText>
      )}
    </Pressable>
  );
}

type Props = Readonly<{ selectedColour: KeyColour; onSelect(keyColour: KeyColour): void }>;

export function KeyColourPicker({ selectedColour, onSelect }: Props): ReactElement {
  const strings = useStrings().settings;
  return (
    <View style={styles.picker}>
      <View style={styles.heading}>
        <AppText variant="label">{strings.keyColour}</AppText>
        <AppText variant="notice" color="textSecondary">
          {strings.keyColours[selectedColour]}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={strings.keyColour} style={styles.groups}>
        {SWATCH_GROUPS.map((group) => (
          <View key={group[0]} style={styles.group}>
            {group.map((keyColour) => (
              <Swatch
                key={keyColour}
                keyColour={keyColour}
                isSelected={keyColour === selectedColour}
                onPress={() => onSelect(keyColour)}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 10 },
  group: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  swatch: {
    flexGrow: 1,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.tile,
  },
});
