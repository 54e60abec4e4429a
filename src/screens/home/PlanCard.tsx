import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { useStrings } from '../../hooks/useStrings';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { Meter, PlanSummary } from './planSummary';

function SegmentedMeter({ filledCount, segmentCount, isWarning }: Meter): ReactElement {
  const { colors } = useTheme();
  const fillColor = isWarning ? colors.accent : colors.primary;
  return (
    <View style={styles.meter}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < filledCount ? fillColor : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

type Props = Readonly<{ summary: PlanSummary; onUnlock(): void }>;

export function PlanCard({ summary, onUnlock }: Props): ReactElement {
  const strings = useStrings();
  return (
    <Card>
      <SectionLabel>{summary.label}</SectionLabel>
      <View accessible aria-label={`${summary.figure} ${summary.unit}`} style={styles.figure}>
        <AppText variant="figure">{summary.figure}</AppText>
        <AppText variant="heading" color="textSecondary">
          {summary.unit}
        </AppText>
      </View>
      <SegmentedMeter {...summary.meter} />
      <AppText variant="body" color="textSecondary">
        {summary.detail}
      </AppText>
      {summary.footnote !== undefined && (
        <Notice tone="neutral" icon="time-outline" message={summary.footnote} />
      )}
      <Button label={strings.unlock.title} icon="lock-open-outline" onPress={onUnlock} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  meter: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 8, borderRadius: RADIUS.pill },
});
