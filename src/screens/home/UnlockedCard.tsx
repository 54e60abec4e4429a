import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { WordTiles } from '../../components/WordTiles';
import { useLearnedWords } from '../../hooks/useStores';
import { useStrings } from '../../hooks/useStrings';
import type { UnlockSource } from '../../plan/entitlement';
import { SPACING } from '../../theme/metrics';

const RECENT_PICK_COUNT = 3;

export function UnlockedCard({ source }: Readonly<{ source: UnlockSource }>): ReactElement {
  const strings = useStrings().home;
  const recentPicks = useLearnedWords().words?.slice(0, RECENT_PICK_COUNT) ?? [];
  return (
    <Card>
      <View style={styles.heading}>
        <SectionLabel>{strings.planLabel}</SectionLabel>
        <Icon name="checkmark-circle" size={24} color="success" />
      </View>
      <View style={styles.group}>
        <AppText variant="figure">{strings.unlocked}</AppText>
        <AppText variant="body" color="textSecondary">
          {source === 'legacy' ? strings.legacyDetail : strings.unlockedDetail}
        </AppText>
      </View>
      {recentPicks.length > 0 && (
        <View style={[styles.group, styles.picks]}>
          <SectionLabel>{strings.recentPicks}</SectionLabel>
          <WordTiles words={recentPicks} isStretched={recentPicks.length === RECENT_PICK_COUNT} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  group: { gap: SPACING.sm },
  picks: { marginTop: SPACING.xs },
});
