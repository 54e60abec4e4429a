import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { SectionLabel } from '../../components/SectionLabel';
import { useStrings } from '../../hooks/useStrings';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../theme/metrics';
import { getFontStyle } from '../../theme/typography';
import { PRACTICE_PHRASES, type PracticePhrase } from './practicePhrases';

/** The longest phrase with its padding, at the default text size. */
const MIN_PHRASE_WIDTH = 124;

type PhraseProps = Readonly<{ phrase: PracticePhrase; isTyped: boolean }>;

function Phrase({ phrase, isTyped }: PhraseProps): ReactElement {
  const { colors } = useTheme();
  const strings = useStrings().tryIt;
  const { fontScale } = useWindowDimensions();
  const meaning = strings.meanings[phrase.id];
  const colorStyle = isTyped
    ? { backgroundColor: colors.successBackground, borderColor: colors.successBackground }
    : { backgroundColor: colors.surface };
  return (
    <Panel
      accessible
      aria-label={`${phrase.roman}, ${isTyped ? strings.phraseTyped : meaning}`}
      style={[styles.phrase, { minWidth: MIN_PHRASE_WIDTH * fontScale }, colorStyle]}
    >
      <View>
        <AppText variant="smallLabel">{phrase.roman}</AppText>
        <View style={styles.result}>
          {isTyped && <Icon name="checkmark-circle" size={15} color="success" />}
          <AppText variant="caption" color={isTyped ? 'success' : 'textSecondary'}>
            {isTyped ? phrase.thai : meaning}
          </AppText>
        </View>
      </View>
    </Panel>
  );
}

export function PhraseChecklist({
  typedPhrases,
}: Readonly<{ typedPhrases: readonly PracticePhrase[] }>): ReactElement {
  const strings = useStrings().tryIt;
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <SectionLabel>{strings.phrasesLabel}</SectionLabel>
        <SectionLabel>{`${typedPhrases.length}/${PRACTICE_PHRASES.length}`}</SectionLabel>
      </View>
      <View style={styles.grid}>
        {PRACTICE_PHRASES.map((phrase) => (
          <Phrase key={phrase.id} phrase={phrase} isTyped={typedPhrases.includes(phrase)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  phrase: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  result: {
    minHeight: getFontStyle('caption', 'thai').lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
