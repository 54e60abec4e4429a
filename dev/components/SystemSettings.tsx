import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { ListCard } from '../../src/components/ListCard';
import { SwitchRow } from '../../src/components/SwitchRow';
import type { Simulation } from '../device/simulation';
import { Sheet } from './Sheet';

type Props = Readonly<{ simulation: Simulation }>;

/** As on iOS, full access needs the keyboard, and changing either restarts the extension. */
export function KeyboardSwitches({ simulation: { device, keyboard } }: Props): ReactElement {
  const system = useStore(device.system);

  function setPermissions(isKeyboardAdded: boolean, hasFullAccess: boolean): void {
    keyboard.restartKeyboard(() => device.system.setState({ isKeyboardAdded, hasFullAccess }));
  }

  return (
    <ListCard>
      <SwitchRow
        icon="keypad-outline"
        title="Pimdai keyboard"
        isOn={system.isKeyboardAdded}
        onChange={(isOn) => setPermissions(isOn, false)}
      />
      <SwitchRow
        icon="key-outline"
        title="Allow Full Access"
        isOn={system.hasFullAccess}
        onChange={(isOn) => setPermissions(system.isKeyboardAdded || isOn, isOn)}
      />
    </ListCard>
  );
}

/** Stands in for the app's Keyboards page in iOS Settings. Closing it activates the app. */
export function SystemSettings({ simulation }: Props): ReactElement {
  const { options, activations } = simulation.device;
  useEffect(() => () => activations.emit(), [activations]);
  return (
    <Sheet
      overline="Simulated iOS Settings"
      title="Keyboards"
      onClose={() => options.setState({ isSystemSettingsOpen: false })}
    >
      <KeyboardSwitches simulation={simulation} />
    </Sheet>
  );
}
