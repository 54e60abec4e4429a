import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import type { TextFieldComponent } from '../components/textField';
import { useStoreRefresh } from '../hooks/useStoreRefresh';
import { useStores } from '../hooks/useStores';
import { useTheme } from '../hooks/useTheme';
import { AboutScreen } from '../screens/about/AboutScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { SetupScreen } from '../screens/onboarding/SetupScreen';
import { TryItScreen } from '../screens/tryIt/TryItScreen';
import { UnlockScreen } from '../screens/unlock/UnlockScreen';
import { COLORS, type ColorScheme } from '../theme/colors';
import { saveOnboardingStep } from './onboardingStorage';
import type { RouteName, StackParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { isUnlockUrl } from './unlockUrl';

const Stack = createNativeStackNavigator<StackParams>();

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { primary, background, textPrimary, border, error } = COLORS[colorScheme];
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary,
      background,
      card: background,
      text: textPrimary,
      border,
      notification: error,
    },
  };
}

type Props = Readonly<{ launchRoutes: readonly RouteName[]; TextField: TextFieldComponent }>;

export function RootNavigator({ launchRoutes, TextField }: Props): ReactElement {
  const { lifecycle } = useStores().services;
  const { colorScheme } = useTheme();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const startRefresh = useStoreRefresh();

  useEffect(
    () =>
      lifecycle.subscribeToUrls((url) => {
        if (isUnlockUrl(url)) {
          navigationRef.navigate('Unlock');
        }
      }),
    [lifecycle, navigationRef],
  );

  function handleReady(): void {
    SplashScreen.hide();
    startRefresh();
  }

  function handleStateChange(state: NavigationState | undefined): void {
    startRefresh();
    if (state !== undefined) {
      void saveOnboardingStep(state.routes.map((route) => route.name));
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={createNavigationTheme(colorScheme)}
      initialState={{ routes: launchRoutes.map((name) => ({ name })) }}
      onReady={handleReady}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="TryIt">
          {(props) => <TryItScreen {...props} TextField={TextField} />}
        </Stack.Screen>
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen
          name="Unlock"
          component={UnlockScreen}
          options={{ presentation: 'fullScreenModal' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
