import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSizeClass } from '../hooks/useSizeClass';
import { CONTENT_MAX_WIDTH, SPACING } from '../theme/metrics';

/** The centred column that holds a screen's content. */
export const COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: CONTENT_MAX_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.md,
  paddingBottom: SPACING.lg,
};

type Props = Readonly<{
  children: ReactNode;
  /** Stays at the top while the content scrolls. */
  header?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
}>;

/** Clears the home indicator, unless the tab bar already does. */
function useBottomPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return { paddingBottom: SPACING.lg + (hasTabBar ? 0 : bottom) };
}

/** The safe area, header and footer, for a screen that brings its own scrolling list. */
export function ScreenFrame({ children, header, footer }: Props): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  return (
    <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header !== undefined && <View style={[COLUMN_STYLE, styles.header]}>{header}</View>}
      {children}
      {footer !== undefined && <View style={[COLUMN_STYLE, bottomPadding]}>{footer}</View>}
    </View>
  );
}

type ScreenProps = Props &
  Readonly<{
    /** Centres the content vertically in a tall window. */
    isCentered?: boolean;
  }>;

/** In a tall window the footer follows the content, since the bottom edge is far from it. */
export function Screen({
  children,
  header,
  footer,
  isCentered = false,
}: ScreenProps): ReactElement {
  const bottomPadding = useBottomPadding();
  const { isTall } = useSizeClass();
  const pinnedFooter = isTall ? undefined : footer;
  return (
    <ScreenFrame header={header} footer={pinnedFooter}>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          COLUMN_STYLE,
          styles.content,
          isCentered && isTall && styles.centered,
          pinnedFooter === undefined && bottomPadding,
        ]}
      >
        {children}
        {isTall && footer}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { paddingBottom: SPACING.sm },
  centered: { justifyContent: 'center' },
  content: { flexGrow: 1, gap: SPACING.lg },
});
