import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import type { FallbackProps } from '../components/ErrorBoundary';
import { Logo } from '../components/Logo';
import { COLUMN_STYLE } from '../components/Screen';
import { useStrings } from '../hooks/useStrings';

export function ErrorScreen({ onRetry }: FallbackProps): ReactElement {
  const strings = useStrings();
  // After an error during launch, the splash screen would still cover this screen.
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ScrollView contentContainerStyle={[COLUMN_STYLE, styles.content]}>
      <EmptyState
        illustration={<Logo size={68} />}
        title={strings.error.title}
        message={strings.error.message}
        actionLabel={strings.common.retry}
        onAction={onRetry}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
