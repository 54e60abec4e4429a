import identifiers from '../../src/identifiers.json';
import { findNames, readSwiftSource } from './sourceFiles';

const source = readSwiftSource('Extension/');

test('the extension imports only frameworks that typing needs', () => {
  expect(findNames(source, /^import (\w+)/gm)).toEqual([
    'Foundation',
    'JavaScriptCore',
    'Security',
    'UIKit',
  ]);
});

test.each([
  ['networking API', /(URLSession|URLRequest|URLConnection|CFStream|CFSocket|\bsocket\()/g],
  ['logging API', /\b(print|debugPrint|dump|NSLog|os_log|Logger|fatalError)\(/g],
  [
    'API that its privacy manifest would have to declare',
    /\b(UserDefaults|f?stat|attributesOfItem|systemUptime|mach_absolute_time|activeInputModes)\b/g,
  ],
])('the extension uses no %s', (_description, pattern) => {
  expect(findNames(source, pattern)).toEqual([]);
});

test('no Swift file repeats the bundle id, app group or product id', () => {
  const swiftSource = readSwiftSource('.swift');
  const { bundleId, appGroup, unlockProductId } = identifiers;

  expect([bundleId, appGroup, unlockProductId].filter((id) => swiftSource.includes(id))).toEqual(
    [],
  );
});
