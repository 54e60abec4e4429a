import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { BORDER_WIDTH, RADIUS } from '../theme/metrics';
import { Card } from './Card';

/** A card of full-width rows with a separator between each pair. */
export function ListCard({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const { colors } = useTheme();
  const separatorStyle = { borderTopWidth: BORDER_WIDTH, borderColor: colors.border };
  return (
    <Card style={styles.card}>
      <View style={styles.rows}>
        {Children.map(children, (row, index) => (
          <View style={index > 0 && separatorStyle}>{row}</View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  rows: { borderRadius: RADIUS.card - BORDER_WIDTH, overflow: 'hidden' },
});
