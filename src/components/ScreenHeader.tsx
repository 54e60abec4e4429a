import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSizeClass } from '../hooks/useSizeClass';
import { BUTTON_HEIGHT, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { SectionLabel } from './SectionLabel';

type Props = Readonly<{
  title: string;
  /** A section label above the title. */
  overline?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}>;

export function ScreenHeader({ title, overline, leading, trailing }: Props): ReactElement {
  const { isNarrow } = useSizeClass();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        {overline !== undefined && <SectionLabel>{overline}</SectionLabel>}
        <AppText variant={isNarrow ? 'smallTitle' : 'title'} role="heading">
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: BUTTON_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
