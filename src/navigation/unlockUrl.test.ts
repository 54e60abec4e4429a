import { isUnlockUrl } from './unlockUrl';

test.each(['pimdai://unlock', 'pimdai://unlock/', 'PIMDAI://unlock?source=banner'])(
  '%s opens Unlock',
  (url) => {
    expect(isUnlockUrl(url)).toBe(true);
  },
);

test.each(['', 'pimdai://', 'pimdai://unlocked', 'other://unlock'])('"%s" is ignored', (url) => {
  expect(isUnlockUrl(url)).toBe(false);
});
