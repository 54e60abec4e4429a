import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

type Props = Readonly<{
  illustration: ReactNode;
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}>;

/** Explains why there is nothing to show, and offers the next step. */
export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  onAction,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      {illustration}
      <View style={styles.text}>
        <AppText variant="heading" role="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText variant="body" color="textSecondary" style={styles.centered}>
          {message}
        </AppText>
      </View>
      <Button label={actionLabel} onPress={onAction} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.card, paddingVertical: 28 },
  text: { alignSelf: 'stretch', gap: SPACING.sm },
  centered: { textAlign: 'center' },
  button: { minWidth: 150 },
});
