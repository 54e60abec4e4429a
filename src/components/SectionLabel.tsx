import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

export function SectionLabel({ children }: Readonly<{ children: string }>): ReactElement {
  return (
    <AppText variant="sectionLabel" color="textTertiary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase' },
});
