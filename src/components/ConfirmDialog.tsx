import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { useStrings } from '../hooks/useStrings';
import { useTheme } from '../hooks/useTheme';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';

type Props = Readonly<{
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}>;

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { colors } = useTheme();
  const strings = useStrings();
  return (
    <Modal
      transparent
      visible={isVisible}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={styles.backdrop}
      >
        <Card onAccessibilityEscape={onCancel} style={styles.card}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="body" color="textSecondary">
            {message}
          </AppText>
          <ButtonRow>
            <Button label={strings.common.cancel} variant="secondary" onPress={onCancel} />
            <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
          </ButtonRow>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  card: { width: '100%', maxWidth: 340, padding: SPACING.xl },
});
