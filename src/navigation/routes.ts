import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = {
  Home: { isNewlyUnlocked: boolean } | undefined;
  LearnedWords: undefined;
  Settings: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TryIt: undefined;
  Setup: undefined;
  About: undefined;
  Unlock: undefined;
};

export type RouteName = keyof StackParams;

export type StackScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

/** Closes every screen above the tabs. During onboarding, the tabs replace the whole stack. */
export function returnToTabs(
  navigation: Pick<NativeStackNavigationProp<StackParams>, 'getState' | 'popTo' | 'reset'>,
  params?: StackParams['Tabs'],
): void {
  if (navigation.getState().routes[0].name === 'Tabs') {
    navigation.popTo('Tabs', params);
  } else {
    navigation.reset({ routes: [{ name: 'Tabs', params }] });
  }
}
