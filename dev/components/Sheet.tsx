import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/Button';
import { Screen } from '../../src/components/Screen';
import { ScreenHeader } from '../../src/components/ScreenHeader';
import { useTheme } from '../../src/hooks/useTheme';

type Props = Readonly<{ overline: string; title: string; onClose(): void; children: ReactNode }>;

/** A screen that covers the app. */
export function Sheet({ overline, title, onClose, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <Screen footer={<Button label="Back to Pimdai" variant="secondary" onPress={onClose} />}>
        <ScreenHeader overline={overline} title={title} />
        {children}
      </Screen>
    </View>
  );
}
