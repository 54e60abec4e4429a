import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Panel } from '../../components/Panel';
import { WordTiles } from '../../components/WordTiles';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme/metrics';

const EXAMPLE_WORDS = [
  { roman: 'kin', thai: 'กิน' },
  { roman: 'khao', thai: 'ข้าว' },
  { roman: 'yang', thai: 'ยัง' },
];

/** An illustration of the keyboard: marked Latin text, and the Thai words that it becomes. */
export function TypingExample(): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Panel style={styles.field}>
        <View style={[styles.markedText, { borderColor: colors.accent }]}>
          <AppText variant="sample">{EXAMPLE_WORDS.map((word) => word.roman).join('')}</AppText>
        </View>
        <View style={[styles.caret, { backgroundColor: colors.textPrimary }]} />
      </Panel>
      <WordTiles words={EXAMPLE_WORDS} isStretched />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  field: { gap: 2, paddingVertical: 10 },
  markedText: { borderBottomWidth: 2 },
  caret: { width: 2, alignSelf: 'stretch', marginVertical: 2, borderRadius: 1 },
});
