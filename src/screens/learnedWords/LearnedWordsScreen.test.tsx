import { fireEventAsync, screen } from '@testing-library/react-native';

import { seedSampleWords } from '../../../dev/device/sampleWords';
import type { FakeDevice } from '../../../dev/fakes/fakeDevice';
import { seedLearnedWords } from '../../../dev/fakes/seedDevice';
import {
  activateApp,
  deleteListedWord,
  expectNoText,
  expectText,
  launchApp,
  pressButton,
} from '../../../test/app/appDriver';
import { readLearnedWords } from '../../learning/appLearning';
import { MAX_LEARNED_WORD_COUNT } from '../../learning/learnedWords';

async function openLearnedWords(prepareDevice: (device: FakeDevice) => void = seedSampleWords) {
  const device = await launchApp({ prepareDevice });
  await pressButton('Learned words');
  return device;
}

function enterQuery(query: string) {
  return fireEventAsync.changeText(screen.getByLabelText('Search in Thai or Latin letters'), query);
}

function getListedWords() {
  return screen
    .queryAllByLabelText(/, \d+ picks?, /)
    .map((row) => row.props['aria-label'].split(',')[0]);
}

function getStoredWords(device: FakeDevice) {
  return readLearnedWords(device.groupFiles)?.map((word) => word.thai);
}

test('a row shows the Thai form, the spelling, the pick count and the last-used date', async () => {
  await openLearnedWords();

  expect(screen.getByLabelText(/^เชียงใหม่/)).toHaveTextContent('เชียงใหม่chiangmai3 picks7 Jan');
});

test.each([
  ['MAI', ['ไหม', 'เชียงใหม่']],
  ['น้ำ', ['น้ำแข็ง']],
])('searching for %s lists %j', async (query, expected) => {
  await openLearnedWords();

  await enterQuery(query);

  expect(getListedWords()).toEqual(expected);
});

test('a search without matches offers the whole list again', async () => {
  await openLearnedWords();
  await enterQuery('xyz');

  await pressButton('Show all words');

  expectText('9 words');
});

test('the VoiceOver action deletes a word from the list and the app group', async () => {
  const device = await openLearnedWords();

  await deleteListedWord('พลอย');

  expectNoText('พลอย');
  expect(getStoredWords(device)).toEqual(getListedWords());
});

test('a failed deletion says so and keeps the word', async () => {
  const device = await openLearnedWords();
  device.groupFiles.store.setState({ failsWrites: true });

  await deleteListedWord('พลอย');

  expectText("That couldn't be deleted. Try again.");
  expectText('พลอย');
});

test('Clear all deletes nothing when it is cancelled', async () => {
  const device = await openLearnedWords();
  await pressButton('Clear all');

  await pressButton('Cancel');

  expect(getStoredWords(device)).toHaveLength(9);
});

test('Clear all deletes every word when it is confirmed', async () => {
  const device = await openLearnedWords();
  await pressButton('Clear all');

  await pressButton('Clear words');

  expectText('Words you choose will appear here.');
  expect(getStoredWords(device)).toEqual([]);
});

test('without full access, the list is marked as out of date', async () => {
  await openLearnedWords(({ system }) => system.setState({ hasFullAccess: false }));

  expectText('Full access is off, so this list may be out of date.');
});

test('a failed read can be retried', async () => {
  const device = await openLearnedWords();
  device.groupFiles.store.setState({ failsReads: true });
  await activateApp(device);
  device.groupFiles.store.setState({ failsReads: false });

  await pressButton('Try again');

  expectText('9 words');
});

test('a full list mounts only its first rows', async () => {
  const words = Array.from({ length: MAX_LEARNED_WORD_COUNT }, (_, index) => ({
    id: `word-${index}`,
    roman: 'khao',
    romanKey: 'kao',
    thai: `ข้าว${index}`,
    picks: 1,
    lastUsedAt: index + 1,
  }));

  await openLearnedWords((device) => seedLearnedWords(device, words));

  expectText('5,000 words');
  expect(getListedWords().length).toBeLessThan(50);
});
