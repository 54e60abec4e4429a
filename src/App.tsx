import { useLocales } from 'expo-localization';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { AppServices } from './appServices';
import { ErrorBoundary } from './components/ErrorBoundary';
import type { TextFieldComponent } from './components/textField';
import { ThemeProvider } from './components/ThemeProvider';
import { useAppFonts } from './hooks/useAppFonts';
import { useEntitlementSync } from './hooks/useEntitlementSync';
import { useLaunchRoutes } from './hooks/useLaunchRoutes';
import { StoresContext } from './hooks/useStores';
import { LanguageContext } from './hooks/useStrings';
import { selectLanguage } from './i18n/language';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorScreen } from './screens/ErrorScreen';
import { createAppStores } from './stores/appStores';

type Props = Readonly<{
  services: AppServices;
  /** The field of the Try it screen. */
  TextField: TextFieldComponent;
}>;

/** Renders nothing, and so leaves the splash screen up, until the first screen is complete. */
function AppContent({ TextField }: Pick<Props, 'TextField'>): ReactElement | null {
  const areFontsReady = useAppFonts();
  const launchRoutes = useLaunchRoutes();
  useEntitlementSync();
  if (!areFontsReady || launchRoutes === null) {
    return null;
  }
  return <RootNavigator launchRoutes={launchRoutes} TextField={TextField} />;
}

export function App({ services, TextField }: Props): ReactElement {
  const [stores] = useState(() => createAppStores(services));
  const [{ languageTag }] = useLocales();
  return (
    <GestureHandlerRootView>
      <StoresContext value={stores}>
        <LanguageContext value={selectLanguage(languageTag)}>
          <ThemeProvider>
            <ErrorBoundary Fallback={ErrorScreen}>
              <AppContent TextField={TextField} />
            </ErrorBoundary>
          </ThemeProvider>
        </LanguageContext>
      </StoresContext>
    </GestureHandlerRootView>
  );
}
