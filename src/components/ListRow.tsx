import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { ROW_MIN_HEIGHT, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

export type ListRowContent = Readonly<{
  title: string;
  detail?: string;
  detailColor?: ColorName;
  icon?: IconName;
  /** Shown after the text, or below it when both do not fit. */
  badge?: ReactNode;
}>;

type Props = ListRowContent & Readonly<{ accessory?: ReactNode; style?: StyleProp<ViewStyle> }>;

export function ListRow({
  title,
  detail,
  detailColor = 'textSecondary',
  icon,
  badge,
  accessory,
  style,
}: Props): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {icon !== undefined && (
        <IconTile>
          <Icon name={icon} />
        </IconTile>
      )}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          {detail !== undefined && (
            <AppText variant="caption" color={detailColor}>
              {detail}
            </AppText>
          )}
        </View>
        {badge}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: { flexGrow: 1, maxWidth: '100%', gap: 1 },
});
