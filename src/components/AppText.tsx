import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';
import { detectScript, getFontStyle, type TextVariant, TYPE_STYLES } from '../theme/typography';

type Props = Omit<TextProps, 'children'> &
  Readonly<{ variant: TextVariant; color?: ColorName; children: string }>;

/** Text in one of the app's type styles, in the font that its script needs. */
export function AppText({
  variant,
  color = 'textPrimary',
  style,
  children,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={TYPE_STYLES[variant].maxScale}
      style={[getFontStyle(variant, detectScript(children)), { color: colors[color] }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
