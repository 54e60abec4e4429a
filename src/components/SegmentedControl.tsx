import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Panel } from './Panel';

const TRACK_PADDING = 3;

type Props<Value extends string> = Readonly<{
  label: string;
  values: readonly Value[];
  valueLabels: Readonly<Record<Value, string>>;
  selectedValue: Value;
  onSelect(value: Value): void;
}>;

export function SegmentedControl<Value extends string>({
  label,
  values,
  valueLabels,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Panel role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.segment,
              pressed && { backgroundColor: colors.border },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <AppText variant="smallLabel" color={isSelected ? 'onPrimary' : 'textSecondary'}>
              {valueLabels[value]}
            </AppText>
          </Pressable>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  track: { flexWrap: 'wrap', gap: 0, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.panel - TRACK_PADDING,
  },
});
