import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../src/components/Button';
import { ListCard } from '../../src/components/ListCard';
import { SwitchRow } from '../../src/components/SwitchRow';
import { DAY_MS } from '../../src/plan/trial';
import type { Simulation } from '../device/simulation';
import { PURCHASE_TRANSACTION } from '../fakes/fakeBilling';
import { type PlanSeed, seedPlan } from '../fakes/seedDevice';
import { MenuSection } from './MenuSection';
import { Sheet } from './Sheet';
import { KeyboardSwitches } from './SystemSettings';

const SLOW_STORE_DELAY_MS = 3000;

const PLAN_CHOICES: Readonly<Record<string, PlanSeed>> = {
  'Not started': { kind: 'new' },
  Trial: { kind: 'trial', elapsedDays: 2 },
  'Last day': { kind: 'trial', elapsedDays: 6 },
  'Free 0/20': { kind: 'free', wordsUsed: 0 },
  'Free 19/20': { kind: 'free', wordsUsed: 19 },
  'Free 20/20': { kind: 'free', wordsUsed: 20 },
  Unlocked: { kind: 'unlocked' },
};
const CLOCK_CHOICES = { '−1 day': -DAY_MS, '+1 hour': DAY_MS / 24, '+1 day': DAY_MS };
const OUTCOME_CHOICES = {
  Succeed: 'success',
  Cancel: 'cancelled',
  Fail: 'failed',
  'Stay pending': 'pending',
  Offline: 'offline',
} as const;
const TRANSACTION_CHOICES = {
  'Approve purchase': { isRefunded: false },
  Refund: { isRefunded: true },
};
const FIELD_CHOICES = {
  Text: 'text',
  Message: 'message',
  Search: 'search',
  Email: 'email',
  URL: 'url',
  Number: 'number',
  Password: 'password',
  'One-time code': 'oneTimeCode',
} as const;

type SectionProps = Readonly<{ simulation: Simulation }>;

function PlanControls({ simulation: { device, keyboard } }: SectionProps): ReactElement {
  const [selectedSeed, setSelectedSeed] = useState<PlanSeed>();
  const dateText = useStore(device.clock.store, () =>
    new Date(device.clock.getTimeMs()).toLocaleString('en-GB', {
      dateStyle: 'medium',
      timeStyle: 'short',
    }),
  );

  function applyPlan(seed: PlanSeed): void {
    setSelectedSeed(seed);
    keyboard.restartKeyboard(() => {
      // The store account must agree with the plan, since the app reads it at every launch.
      if (seed.kind === 'unlocked') {
        device.billing.deliverTransaction();
      } else {
        device.billing.store.setState({ transaction: null, isLegacyBuyer: false });
        seedPlan(device, seed);
      }
    });
  }

  return (
    <>
      <MenuSection
        label="Plan"
        choices={PLAN_CHOICES}
        selectedValue={selectedSeed}
        onSelect={applyPlan}
      />
      <MenuSection
        label={`Clock: ${dateText}`}
        choices={CLOCK_CHOICES}
        onSelect={(durationMs) =>
          keyboard.restartKeyboard(() => device.clock.advanceTime(durationMs))
        }
      />
    </>
  );
}

function BillingControls({ simulation }: SectionProps): ReactElement {
  const { store, deliverTransaction } = simulation.device.billing;
  const state = useStore(store);
  return (
    <>
      <MenuSection
        label="Billing outcome"
        choices={OUTCOME_CHOICES}
        selectedValue={state.outcome}
        onSelect={(outcome) => store.setState({ outcome })}
      />
      <MenuSection
        label="Store event"
        choices={TRANSACTION_CHOICES}
        onSelect={deliverTransaction}
      />
      <ListCard>
        <SwitchRow
          title="Slow store"
          isOn={state.delayMs > 0}
          onChange={(isOn) => store.setState({ delayMs: isOn ? SLOW_STORE_DELAY_MS : 0 })}
        />
        <SwitchRow
          title="Account owns the unlock"
          isOn={state.transaction?.isRefunded === false}
          onChange={(isOn) => store.setState({ transaction: isOn ? PURCHASE_TRANSACTION : null })}
        />
        <SwitchRow
          title="Account bought the paid app"
          isOn={state.isLegacyBuyer}
          onChange={(isLegacyBuyer) => store.setState({ isLegacyBuyer })}
        />
      </ListCard>
    </>
  );
}

function DeviceControls({ simulation: { device, keyboard } }: SectionProps): ReactElement {
  const options = useStore(device.options);
  const { isLexiconAvailable } = useStore(device.system);
  const { failsWrites } = useStore(device.groupFiles.store);
  return (
    <>
      <MenuSection
        label="Field type"
        choices={FIELD_CHOICES}
        selectedValue={options.fieldType}
        onSelect={(fieldType) => device.options.setState({ fieldType })}
      />
      <ListCard>
        <SwitchRow
          title="Lexicon fails to load"
          isOn={!isLexiconAvailable}
          onChange={(isOn) =>
            keyboard.restartKeyboard(() => device.system.setState({ isLexiconAvailable: !isOn }))
          }
        />
        <SwitchRow
          title="App group writes fail"
          isOn={failsWrites}
          onChange={(isOn) => device.groupFiles.store.setState({ failsWrites: isOn })}
        />
        <SwitchRow
          title="Setup status is unknown"
          isOn={!options.isSetupStatusKnown}
          onChange={(isOn) => device.options.setState({ isSetupStatusKnown: !isOn })}
        />
        <SwitchRow
          title="Floating keyboard on a tablet"
          isOn={options.isKeyboardFloating}
          onChange={(isOn) => device.options.setState({ isKeyboardFloating: isOn })}
        />
      </ListCard>
    </>
  );
}

async function eraseDevice(): Promise<void> {
  await AsyncStorage.clear();
  await reloadAppAsync();
}

/** Changes the simulated device. Closing the menu activates the app, which then reads the changes. */
export function DeveloperMenu({
  simulation,
  onClose,
}: SectionProps & Readonly<{ onClose(): void }>): ReactElement {
  const { activations } = simulation.device;
  useEffect(() => () => activations.emit(), [activations]);
  return (
    <Sheet overline="Simulated device" title="Developer menu" onClose={onClose}>
      <KeyboardSwitches simulation={simulation} />
      <PlanControls simulation={simulation} />
      <BillingControls simulation={simulation} />
      <DeviceControls simulation={simulation} />
      <Button label="Erase the simulated device" variant="caution" onPress={eraseDevice} />
    </Sheet>
  );
}
