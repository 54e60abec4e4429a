import { seedSampleWords } from '../../dev/device/sampleWords';
import type { BillingState } from '../../dev/fakes/fakeBilling';
import { type PlanSeed, seedPlan } from '../../dev/fakes/seedDevice';
import { findVisibleText, tapButton } from '../browser/pageActions';
import type { Scenario } from './scenario';

function createHomeScenario(stateName: string, seed: PlanSeed): Scenario {
  return {
    name: `home-${stateName}`,
    prepareDevice(device) {
      seedPlan(device, seed);
      if (seed.kind !== 'new') {
        seedSampleWords(device);
      }
    },
  };
}

function createUnlockScenario(
  stateName: string,
  billingState: Partial<BillingState>,
  buttonName?: string,
): Scenario {
  return {
    name: `unlock-${stateName}`,
    prepareDevice: ({ billing }) => billing.store.setState(billingState),
    async run(page) {
      await tapButton(page, 'Unlock');
      await findVisibleText(page, 'One-time purchase').waitFor();
      if (buttonName !== undefined) {
        await tapButton(page, buttonName);
      }
    },
  };
}

/** Home and Unlock. */
export const PLAN_SCENARIOS: readonly Scenario[] = [
  createHomeScenario('trial-not-started', { kind: 'new' }),
  createHomeScenario('trial', { kind: 'trial', elapsedDays: 2 }),
  createHomeScenario('last-day', { kind: 'trial', elapsedDays: 6 }),
  createHomeScenario('free', { kind: 'free', wordsUsed: 14 }),
  createHomeScenario('limit-reached', { kind: 'free', wordsUsed: 20 }),
  createHomeScenario('unlocked', { kind: 'unlocked' }),
  createUnlockScenario('loading-price', { delayMs: 60_000 }),
  createUnlockScenario('price-unavailable', { displayPrice: null }),
  createUnlockScenario('ready', {}),
  createUnlockScenario('purchasing', { delayMs: 3000 }, 'Buy'),
  createUnlockScenario('pending', { outcome: 'pending' }, 'Buy'),
  createUnlockScenario('success', {}, 'Buy'),
  createUnlockScenario('cancelled', { outcome: 'cancelled' }, 'Buy'),
  createUnlockScenario('failed', { outcome: 'failed' }, 'Buy'),
  createUnlockScenario('offline', { outcome: 'offline' }, 'Buy'),
  createUnlockScenario('nothing-to-restore', {}, 'Restore purchases'),
  {
    name: 'unlock-already-unlocked',
    prepareDevice(device) {
      seedPlan(device, { kind: 'unlocked' });
      device.options.setState({ launchUrl: 'pimdai://unlock' });
    },
  },
];
