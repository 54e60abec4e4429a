import { createFakeDevice, type FakeDevice } from '../../dev/fakes/fakeDevice';
import { seedPlan } from '../../dev/fakes/seedDevice';
import { BAD_FILE_CONTENTS, overwriteFile } from '../../test/support/storedFiles';
import { getNextPlanChangeMs, loadPlanStatus } from './appPlan';
import { createKeyboardPlan } from './keyboardPlan';
import { DAY_MS } from './trial';

const ENDED_STATUS = { kind: 'free', wordsUsed: 0, trialState: 'ended' };
const NOT_STARTED_STATUS = { kind: 'free', wordsUsed: 0, trialState: 'notStarted' };

let device: FakeDevice;

beforeEach(() => {
  device = createFakeDevice();
});

function loadKeyboardPlan(hasFullAccess = true) {
  const plan = createKeyboardPlan(device);
  plan.reload(hasFullAccess);
  return plan;
}

function loadKeyboardPlanAfter(dayCount: number) {
  device.clock.advanceTime(dayCount * DAY_MS);
  return loadKeyboardPlan();
}

test('the trial starts when the keyboard first runs with full access', () => {
  const endsAt = device.clock.getTimeMs() + 7 * DAY_MS;

  expect(loadKeyboardPlan().getStatus()).toEqual({ kind: 'trial', daysLeft: 7, endsAt });
});

test('the app does not start the trial', () => {
  expect(loadPlanStatus(device, true)).toEqual(NOT_STARTED_STATUS);
});

test('the trial does not start without full access', () => {
  expect(loadKeyboardPlan(false).getStatus()).toEqual(NOT_STARTED_STATUS);
});

test('the trial does not start while the keychain is unavailable', () => {
  device.keychain.store.setState({ isAvailable: false });

  expect(loadKeyboardPlan().getStatus()).toEqual(NOT_STARTED_STATUS);
});

test('a started trial continues while the keychain is unavailable', () => {
  loadKeyboardPlan();
  device.keychain.store.setState({ isAvailable: false });

  expect(loadKeyboardPlanAfter(2).getStatus()).toMatchObject({ kind: 'trial', daysLeft: 5 });
});

test('a running trial is the free plan while full access is off', () => {
  loadKeyboardPlan();

  expect(loadPlanStatus(device, false)).toMatchObject({
    kind: 'free',
    trialState: 'needsFullAccess',
  });
});

test('days left round up', () => {
  loadKeyboardPlan();
  device.clock.advanceTime(7 * DAY_MS - 1);

  expect(loadPlanStatus(device, true)).toMatchObject({ kind: 'trial', daysLeft: 1 });
});

test('the trial ends after exactly 7 × 24 hours', () => {
  loadKeyboardPlan();

  expect(loadKeyboardPlanAfter(7).getStatus()).toEqual(ENDED_STATUS);
});

test('the status next changes when a trial day ends', () => {
  seedPlan(device, { kind: 'trial', elapsedDays: 2.75 });
  const nowMs = device.clock.getTimeMs();

  expect(getNextPlanChangeMs(loadPlanStatus(device, true), nowMs)).toBe(nowMs + DAY_MS / 4);
});

test('reinstalling does not restart the trial', () => {
  loadKeyboardPlan();
  device.groupFiles.store.setState({ files: {} });

  expect(loadKeyboardPlanAfter(8).getStatus()).toEqual(ENDED_STATUS);
});

test.each(BAD_FILE_CONTENTS)(
  'a trial.json that is %s does not restart it',
  (_description, contents) => {
    loadKeyboardPlan();
    overwriteFile(device.groupFiles, 'trial.json', contents);

    expect(loadKeyboardPlanAfter(3).getStatus()).toMatchObject({ kind: 'trial', daysLeft: 4 });
  },
);

describe('a backwards clock', () => {
  beforeEach(() => {
    loadKeyboardPlan();
  });

  test('returns no elapsed days', () => {
    loadKeyboardPlanAfter(6);

    expect(loadKeyboardPlanAfter(-30).getStatus()).toMatchObject({ kind: 'trial', daysLeft: 1 });
  });

  test('does not pause the countdown', () => {
    loadKeyboardPlanAfter(6);
    loadKeyboardPlanAfter(-30);

    expect(loadKeyboardPlanAfter(1).getStatus()).toEqual(ENDED_STATUS);
  });

  test('does not restart a trial that the keyboard saw end', () => {
    loadKeyboardPlanAfter(8);

    expect(loadKeyboardPlanAfter(-7).getStatus()).toEqual(ENDED_STATUS);
  });

  test('does not restart a trial that only the app saw end', () => {
    device.clock.advanceTime(8 * DAY_MS);
    loadPlanStatus(device, true);

    expect(loadKeyboardPlanAfter(-7).getStatus()).toEqual(ENDED_STATUS);
  });

  test('does not restart a trial that ended while the keyboard was open', () => {
    const plan = loadKeyboardPlan();
    device.clock.advanceTime(8 * DAY_MS);
    plan.updateTrial();
    device.clock.advanceTime(-7 * DAY_MS);

    expect(plan.getStatus()).toEqual(ENDED_STATUS);
  });
});
