import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  type EdgeInsets,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { useTheme } from '../../src/hooks/useTheme';
import type { FakeClock } from '../fakes/fakeClock';
import { SystemBars } from './SystemBars';

const MENU_LABEL = 'Developer menu';
const PHONE_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 8;
const MENU_BUTTON_HEIGHT = 20;
const DESKTOP_COLORS = { light: '#CBD2DA', dark: '#1B2837' };

const IS_BROWSER = Platform.OS === 'web';
const HAS_MOUSE = IS_BROWSER && window.matchMedia('(pointer: fine)').matches;
/** A narrower window has no room for the menu button beside the phone. */
const MIN_DESKTOP_WIDTH = 800;

/** A browser has no safe area, so it gets that of the iOS device of its size. */
function getSimulatedInsets({ width, height }: typeof PHONE_SIZE): EdgeInsets {
  if (height < 500 && width > height) {
    return { top: 0, bottom: 21, left: 47, right: 47 };
  }
  if (width >= 600) {
    return { top: 24, bottom: 20, left: 0, right: 0 };
  }
  const hasHomeButton = height < 760;
  return { top: hasHomeButton ? 24 : 47, bottom: hasHomeButton ? 0 : 34, left: 0, right: 0 };
}

type Props = Readonly<{ clock: FakeClock; onToggleMenu(): void; children: ReactNode }>;

/**
 * Fills a touch screen, and draws a phone on a desktop. The menu button stays outside the app's
 * safe area: along the bottom edge, or beside the phone.
 */
export function DeviceFrame({ clock, onToggleMenu, children }: Props): ReactElement {
  const { colors, colorScheme } = useTheme();
  const windowSize = useWindowDimensions();
  const deviceInsets = useSafeAreaInsets();
  const isDesktop = HAS_MOUSE && windowSize.width >= MIN_DESKTOP_WIDTH;
  const screenSize = { ...windowSize, width: isDesktop ? PHONE_SIZE.width : windowSize.width };
  const insets = IS_BROWSER ? getSimulatedInsets(screenSize) : deviceInsets;
  return (
    <View
      style={[
        styles.fill,
        isDesktop && styles.desktop,
        { backgroundColor: DESKTOP_COLORS[colorScheme] },
      ]}
    >
      <View
        style={[
          styles.fill,
          isDesktop && styles.phone,
          insets.bottom === 0 && (isDesktop ? styles.homeButtonPhone : styles.menuStrip),
          { backgroundColor: colors.background },
        ]}
      >
        <SafeAreaInsetsContext value={insets}>
          {children}
          {IS_BROWSER && <SystemBars clock={clock} />}
        </SafeAreaInsetsContext>
      </View>
      {isDesktop ? (
        <Button
          label={MENU_LABEL}
          icon="construct-outline"
          variant="secondary"
          isCompact
          onPress={onToggleMenu}
          style={styles.desktopMenuButton}
        />
      ) : (
        <Pressable
          role="button"
          aria-label={MENU_LABEL}
          testID="menu-button"
          onPress={onToggleMenu}
          style={styles.menuButton}
        >
          <AppText variant="tabLabel" color="textTertiary">
            DEV
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  desktop: { alignItems: 'center', justifyContent: 'center', padding: 8 },
  phone: {
    width: PHONE_SIZE.width + 2 * BEZEL_WIDTH,
    maxHeight: PHONE_SIZE.height + 2 * BEZEL_WIDTH,
    borderWidth: BEZEL_WIDTH,
    borderColor: '#05090F',
    borderRadius: 46,
    boxShadow: '0 24px 60px #0000004D',
  },
  homeButtonPhone: { borderRadius: 20 },
  desktopMenuButton: { position: 'absolute', top: 16, right: 16 },
  menuStrip: { paddingBottom: MENU_BUTTON_HEIGHT },
  menuButton: {
    position: 'absolute',
    right: 16,
    bottom: 0,
    width: 64,
    height: MENU_BUTTON_HEIGHT,
    alignItems: 'center',
  },
});
