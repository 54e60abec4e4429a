import { seedSampleWords } from '../../../dev/device/sampleWords';
import { type PlanSeed, seedPlan } from '../../../dev/fakes/seedDevice';
import {
  activateApp,
  advanceTime,
  expectText,
  launchApp,
  pressButton,
} from '../../../test/app/appDriver';
import { DAY_MS } from '../../plan/trial';

function launchWithPlan(seed: PlanSeed) {
  return launchApp({ prepareDevice: (device) => seedPlan(device, seed) });
}

test('before the trial, Home says how it starts', async () => {
  await launchWithPlan({ kind: 'new' });

  expectText('Your free week starts the first time you open the Pimdai keyboard.');
});

test('during the trial, Home shows the days left and the end date', async () => {
  await launchWithPlan({ kind: 'trial', elapsedDays: 2 });

  expectText('5');
  expectText(/^No limit until Saturday,? 16 January\./);
});

test('the trial expires while Home is open', async () => {
  const device = await launchWithPlan({ kind: 'trial', elapsedDays: 6.75 });

  await advanceTime(device, DAY_MS / 4);

  expectText('0/20');
});

test('the count resets at midnight while Home is open', async () => {
  const device = await launchWithPlan({ kind: 'free', wordsUsed: 14 });
  expectText('14/20');

  await advanceTime(device, DAY_MS / 2);

  expectText('0/20');
});

test('at the limit, Home says when the words return', async () => {
  await launchWithPlan({ kind: 'free', wordsUsed: 20 });

  expectText("Today's 20 free Thai words are used. They come back at midnight.");
});

test('usage that the keyboard saves just after Try it closes is shown', async () => {
  const device = await launchWithPlan({ kind: 'free', wordsUsed: 3 });
  await pressButton('Try it');
  await pressButton('Done');

  seedPlan(device, { kind: 'free', wordsUsed: 5 });
  await advanceTime(device, 1000);

  expectText('5/20');
});

test('a trial without full access shows the free plan, marked as out of date', async () => {
  const device = await launchWithPlan({ kind: 'trial', elapsedDays: 2 });

  device.system.setState({ hasFullAccess: false });
  await activateApp(device);

  expectText('0/20');
  expectText('Turn on full access to use your free week.');
  expectText('Full access is off, so this count may be out of date.');
});

test('an unlocked Home shows the recent picks', async () => {
  const device = await launchWithPlan({ kind: 'unlocked' });

  seedSampleWords(device);
  await activateApp(device);

  expectText('คิดถึง');
});

test.each([
  ['Unlock', 'One-time purchase'],
  ['Try it', 'Type one of these'],
  ['Learned words', 'Words you choose will appear here.'],
  ['Settings', 'Key colour'],
  ['Setup', 'Add the keyboard'],
])('Home links to %s', async (linkName, expectedText) => {
  await launchApp();

  await pressButton(linkName);

  expectText(expectedText);
});
