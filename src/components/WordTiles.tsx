import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { getRaisedStyle } from './raisedStyle';

type Props = Readonly<{
  words: readonly Readonly<{ thai: string; roman: string }>[];
  /** Widens the tiles to fill the row. */
  isStretched?: boolean;
}>;

/** Thai words as keycaps, each above its Latin spelling. */
export function WordTiles({ words, isStretched = false }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {words.map(({ thai, roman }) => (
        <View
          key={`${roman} ${thai}`}
          accessible
          style={[
            styles.tile,
            isStretched && styles.stretched,
            getRaisedStyle(colors, 'secondary'),
          ]}
        >
          <AppText variant="tile" numberOfLines={1}>
            {thai}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {roman}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stretched: { flexGrow: 1 },
  tile: {
    minWidth: 62,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
