import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { useSelectionHaptic } from '../hooks/useSelectionHaptic';
import { useStrings } from '../hooks/useStrings';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LearnedWordsScreen } from '../screens/learnedWords/LearnedWordsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { ColorName } from '../theme/colors';
import type { TabParams } from './routes';

/** Taller than the system's 49 points, to fit a Thai label's marks. */
const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParams>();

function getTabColor(isFocused: boolean): ColorName {
  return isFocused ? 'textPrimary' : 'textTertiary';
}

function createTabOptions(
  label: string,
  icon: 'home' | 'book' | 'settings',
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={getTabColor(focused)} />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText variant="tabLabel" color={getTabColor(focused)}>
        {label}
      </AppText>
    ),
  };
}

export function TabNavigator(): ReactElement {
  const strings = useStrings();
  const { bottom } = useSafeAreaInsets();
  const playHaptic = useSelectionHaptic();
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: playHaptic }}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(strings.home.title, 'home')}
      />
      <Tab.Screen
        name="LearnedWords"
        component={LearnedWordsScreen}
        options={createTabOptions(strings.learnedWords.title, 'book')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(strings.settings.title, 'settings')}
      />
    </Tab.Navigator>
  );
}
