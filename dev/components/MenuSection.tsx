import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/Button';
import { ButtonRow } from '../../src/components/ButtonRow';
import { SectionLabel } from '../../src/components/SectionLabel';
import { SPACING } from '../../src/theme/metrics';

type Props<Value> = Readonly<{
  label: string;
  /** Values by button label. */
  choices: Readonly<Record<string, Value>>;
  selectedValue?: Value;
  onSelect(value: Value): void;
}>;

export function MenuSection<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      <ButtonRow>
        {Object.entries(choices).map(([choiceLabel, value]) => (
          <Button
            key={choiceLabel}
            label={choiceLabel}
            variant={value === selectedValue ? 'primary' : 'secondary'}
            isCompact
            onPress={() => onSelect(value)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
