import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '../../src/App';
import { ColorSchemeContext, useResolvedColorScheme } from '../../src/hooks/useTheme';
import { readSettings } from '../../src/settings/settings';
import type { Simulation } from '../device/simulation';
import { SimulatedKeyboardDock } from '../keyboard/SimulatedKeyboardDock';
import { SimulatedTextField } from '../keyboard/SimulatedTextField';
import { DeveloperMenu } from './DeveloperMenu';
import { DeviceFrame } from './DeviceFrame';
import { RedeemSheet } from './RedeemSheet';
import { SystemSettings } from './SystemSettings';

/** The production app on a simulated device, with stand-ins for the screens that iOS provides. */
export function DevApp({ simulation }: Readonly<{ simulation: Simulation }>): ReactElement {
  const { device, services, keyboard } = simulation;
  const { isKeyboardFloating, isSystemSettingsOpen } = useStore(device.options);
  const isKeyboardAdded = useStore(device.system, (state) => state.isKeyboardAdded);
  const isRedeemSheetOpen = useStore(device.billing.store, (state) => state.isRedeemSheetOpen);
  const theme = useStore(device.groupFiles.store, () => readSettings(device.groupFiles).theme);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <ColorSchemeContext value={useResolvedColorScheme(theme)}>
      <DeviceFrame clock={device.clock} onToggleMenu={() => setIsMenuOpen(!isMenuOpen)}>
        <View
          aria-hidden={isSystemSettingsOpen || isRedeemSheetOpen || isMenuOpen}
          style={styles.app}
        >
          <SimulatedKeyboardDock
            keyboard={keyboard}
            isKeyboardAdded={isKeyboardAdded}
            isFloating={isKeyboardFloating}
          >
            <App services={services} TextField={SimulatedTextField} />
          </SimulatedKeyboardDock>
        </View>
        {isSystemSettingsOpen && <SystemSettings simulation={simulation} />}
        {isRedeemSheetOpen && <RedeemSheet billing={device.billing} />}
        {isMenuOpen && (
          <DeveloperMenu simulation={simulation} onClose={() => setIsMenuOpen(false)} />
        )}
      </DeviceFrame>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
