import { isLegacyPurchase } from './legacyPurchase';

test.each([
  ['9', '10', true],
  ['10', '10', true],
  ['10.0', '10', true],
  ['1.9', '1.10', true],
  ['10.1', '10', false],
  ['100', '20', false],
  ['', '10', false],
  ['1-beta', '10', false],
])(
  'first build "%s" with last paid build %s gives %s',
  (originalAppVersion, lastPaid, expected) => {
    expect(isLegacyPurchase({ originalAppVersion, isProduction: true }, lastPaid)).toBe(expected);
  },
);

test('a sandbox receipt is never a legacy purchase', () => {
  expect(isLegacyPurchase({ originalAppVersion: '1.0', isProduction: false }, '10')).toBe(false);
});
