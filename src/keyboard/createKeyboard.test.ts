import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { seedPlan } from '../../dev/fakes/seedDevice';
import { openTouchKeyboard } from '../../test/support/touchFixture';
import { DEFAULT_SETTINGS, writeSettings } from '../settings/settings';
import { getKeyboardPalette } from '../theme/keyboardPalettes';
import { STANDARD_PHONE_ENVIRONMENT } from './events';
import type { KeyboardViewModel, ViewUpdate } from './view/viewModel';

/** `updates` collects what is rendered after the first appearance. */
function openRecordedKeyboard() {
  const updates: ViewUpdate[] = [];
  const keyboard = openTouchKeyboard({ onRender: (update) => updates.push(update) });
  updates.length = 0;
  return { ...keyboard, updates };
}

function getSectionNames(updates: ViewUpdate[]) {
  return [...new Set(updates.flatMap(Object.keys))].sort();
}

function getKeyNames({ keys }: KeyboardViewModel) {
  return keys.map((key) => key.accessibilityLabel);
}

describe('view updates', () => {
  test('typing a word sends neither keys nor frames', () => {
    const { driver, updates } = openRecordedKeyboard();

    driver.typeText('khao ');

    expect(getSectionNames(updates)).toEqual(['bar', 'feedback', 'spaceLabel']);
  });

  test('Shift sends the labels without the frames', () => {
    const { driver, updates } = openRecordedKeyboard();

    driver.tapKey('Shift');

    expect(getSectionNames(updates)).toEqual(['feedback', 'keys']);
  });

  test('an unchanged environment sends nothing', () => {
    const { driver, updates } = openRecordedKeyboard();

    driver.sendEvent({ kind: 'environmentChange', environment: { ...STANDARD_PHONE_ENVIRONMENT } });

    expect(updates).toEqual([]);
  });

  test('every appearance sends the whole view model', () => {
    const { driver, updates, reopenKeyboard } = openRecordedKeyboard();

    reopenKeyboard();

    expect(updates).toEqual([driver.getViewModel()]);
  });

  test('no update contains null', () => {
    const { driver, updates } = openRecordedKeyboard();

    driver.typeText('kinkhaoxq');
    driver.sendEvent({ kind: 'performAction', action: { kind: 'toggleGrid' } });
    driver.sendEvent({ kind: 'performAction', action: { kind: 'openSegmentEditor', index: 0 } });

    expect(JSON.stringify(updates)).not.toMatch(/[:,[]null/);
  });
});

describe('layout', () => {
  test('a floating tablet keyboard has the phone keys, all inside its width', () => {
    const floating = openTouchKeyboard({ environment: { idiom: 'tablet', width: 320 } }).driver;
    const { keyFrames } = floating.getViewModel().geometry;

    expect(getKeyNames(floating.getViewModel())).toEqual(
      getKeyNames(openTouchKeyboard().driver.getViewModel()),
    );
    expect(keyFrames.filter(({ x, width }) => x < 0 || x + width > 320)).toEqual([]);
  });

  test('rotation keeps the composition', () => {
    const { driver } = openTouchKeyboard();
    const environment = {
      ...STANDARD_PHONE_ENVIRONMENT,
      width: 724,
      orientation: 'landscape',
    } as const;

    driver.typeText('kin');
    driver.sendEvent({ kind: 'environmentChange', environment });
    driver.typeText('khao');

    expect(driver.getCandidateTexts()[0]).toBe('กินข้าว');
  });

  test('a phone omits the globe key when the system provides one', () => {
    const { driver } = openTouchKeyboard({ environment: { needsGlobeKey: false } });

    expect(driver.getViewModel().geometry.globe).toBeUndefined();
  });

  test('a docked tablet keyboard always has the globe key', () => {
    const environment = { idiom: 'tablet', width: 820, needsGlobeKey: false } as const;
    const { geometry, keys } = openTouchKeyboard({ environment }).driver.getViewModel();

    expect(keys[geometry.globe!.keyIndex].icon).toBe('globe');
  });

  test('the height is constant through pages, panels and the limit banner', () => {
    const heights = new Set<number>();
    const device = createFakeDevice();
    seedPlan(device, { kind: 'free', wordsUsed: 19 });
    const { driver } = openTouchKeyboard({
      device,
      onRender: ({ geometry }) => geometry && heights.add(geometry.height),
    });

    driver.typeText('5%khao');
    driver.sendEvent({ kind: 'performAction', action: { kind: 'toggleGrid' } });
    driver.sendEvent({ kind: 'performAction', action: { kind: 'openSegmentEditor', index: 0 } });
    driver.sendEvent({ kind: 'performAction', action: { kind: 'confirmSegmentEditor' } });

    expect(heights.size).toBe(1);
  });

  test('an email field has @ and a full stop instead of the EN key', () => {
    const { driver, field } = openTouchKeyboard();

    field.focusNewField({ keyboardType: 'emailAddress' });

    expect(getKeyNames(driver.getViewModel()).slice(-5)).toEqual([
      'Next keyboard',
      'Space',
      '@',
      '.',
      'return',
    ]);
  });

  test.each([
    ['send', 'en', { label: 'send', styleName: 'highlightedKey' }],
    ['google', 'en', { label: 'search', styleName: 'highlightedKey' }],
    ['search', 'th', { label: 'ค้นหา', styleName: 'highlightedKey' }],
    ['unknownType', 'en', { label: 'return', styleName: 'modifierKey' }],
  ])('the %s Return key is labelled in %s', (returnKeyType, languageTag, expected) => {
    const { driver, field } = openTouchKeyboard({ environment: { languageTag } });

    field.focusNewField({ returnKeyType });

    expect(driver.getViewModel().keys.at(-1)).toMatchObject(expected);
  });
});

describe('haptics', () => {
  test('each key press plays one', () => {
    const onHaptic = jest.fn();

    openTouchKeyboard({ onHaptic }).driver.typeText('ab\b');

    expect(onHaptic).toHaveBeenCalledTimes(3);
  });

  test('none plays after the setting is turned off', () => {
    const onHaptic = jest.fn();
    const { driver, device, reopenKeyboard } = openTouchKeyboard({ onHaptic });
    writeSettings(device.groupFiles, { ...DEFAULT_SETTINGS, haptics: false });

    reopenKeyboard();
    driver.typeText('ab');

    expect(onHaptic).not.toHaveBeenCalled();
  });
});

test('a new theme and colour apply at the next appearance', () => {
  const { driver, device, reopenKeyboard } = openTouchKeyboard();
  writeSettings(device.groupFiles, { ...DEFAULT_SETTINGS, theme: 'dark', keyColour: 'teal' });

  reopenKeyboard();

  expect(driver.getViewModel().theme.backgroundColor).toBe(
    getKeyboardPalette('teal', 'dark').background,
  );
});

test('the EN key removes the hint about typing Thai', () => {
  const { driver } = openTouchKeyboard();

  driver.tapKey('English typing');

  expect(driver.getViewModel().bar.accessories).toEqual([]);
});

test('VoiceOver types a key by activating it', () => {
  const { driver, field } = openTouchKeyboard();

  driver.sendEvent({
    kind: 'activateKey',
    keyIndex: getKeyNames(driver.getViewModel()).indexOf('k'),
  });

  expect(field.getText()).toBe('k');
});

test('activating a key that no longer exists does nothing', () => {
  const { driver, updates } = openRecordedKeyboard();

  driver.sendEvent({ kind: 'activateKey', keyIndex: 99 });

  expect(updates).toEqual([]);
});
