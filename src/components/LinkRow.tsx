import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { ListRow, type ListRowContent } from './ListRow';

type Props = ListRowContent & Readonly<{ onPress(): void }>;

/** A row that opens another screen. */
export function LinkRow({ onPress, ...content }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => pressed && { backgroundColor: colors.surfaceVariant }}
    >
      <ListRow {...content} accessory={<Icon name="chevron-forward" color="textTertiary" />} />
    </Pressable>
  );
}
