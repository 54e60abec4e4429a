import moduleConfig from '../../modules/keyboard/expo-module.config.json';
import { NATIVE_MODULE_NAME } from '../../src/native/nativeModule';
import { findNames, loadTypeAliases, readSwiftSource } from './sourceFiles';

const types = loadTypeAliases([
  'src/keyboard/events.ts',
  'src/keyboard/host.ts',
  'src/keyboard/script/protocol.ts',
  'src/keyboard/view/fallbackLayout.ts',
  'src/keyboard/view/viewModel.ts',
  'src/native/nativeModule.ts',
]);

describe('the Expo module and its TypeScript declaration', () => {
  const source = readSwiftSource('Module/');

  test('agree on the module name', () => {
    expect(findNames(source, /\bName\("(\w+)"\)/g)).toEqual([NATIVE_MODULE_NAME]);
  });

  test('are linked under the name of the Swift class', () => {
    expect(findNames(source, /class (\w+): Module/g)).toEqual(moduleConfig.apple.modules);
  });

  test("agree on each function's name, parameters and asynchrony", () => {
    const matches = source.matchAll(/\b(Async)?Function\("(\w+)"\) \{\s*\(([^)]*)\)/g);
    const swiftFunctions = Array.from(matches, ([, asyncPrefix, name, parameters]) => ({
      name,
      isAsync: asyncPrefix !== undefined,
      parameterNames: parameters.match(/\w+(?=:)/g) ?? [],
    }));
    const declaredFunctions = types
      .getPropertyNames('PimdaiNativeModule')
      .filter((name) => name !== 'addListener')
      .map((name) => types.describeMethod('PimdaiNativeModule', name));

    expect(new Set(swiftFunctions)).toEqual(new Set(declaredFunctions));
  });

  test.each(['Events', 'OnStartObserving', 'OnStopObserving', 'sendEvent'])(
    'agree on the event names passed to %s',
    (callName) => {
      const eventNames = findNames(source, new RegExp(`\\b${callName}\\("(\\w+)"`, 'g'));

      expect(eventNames).toEqual(types.getPropertyNames('NativeEvents'));
    },
  );

  test('agree on the statuses of a store request', () => {
    const statuses = ['success', 'pending', ...types.getLiteralValues('StoreError', 'status')];

    expect(findNames(source, /"status": "(\w+)"/g)).toEqual(statuses.sort());
  });

  test('agree on the fields of a transaction', () => {
    const fieldNames = findNames(readSwiftSource('StoreTransactions'), /"(\w+)":/g);

    expect(fieldNames).toEqual(types.getPropertyNames('StoreTransaction'));
  });
});

describe('the extension and the keyboard script', () => {
  const source = readSwiftSource('Runtime/');

  /** The stored properties of a top-level struct, in the format of `getPropertyNames`. */
  function getStructFieldNames(structName: string) {
    const [body] = findNames(source, new RegExp(`^struct ${structName}\\b([^]*?)^}`, 'gm'));
    const fields = body.matchAll(/^ {2}(?:let|var) (\w+): [^{=\n]*?(\??)$/gm);
    return Array.from(fields, ([, name, optionalMark]) => name + optionalMark).sort();
  }

  test('agree on the host functions', () => {
    const functionNames = findNames(readSwiftSource('HostFunctions'), /"(\w+)": \{/g);

    expect(functionNames).toEqual(types.getPropertyNames('HostFunctions'));
  });

  test('agree on the script functions', () => {
    expect(findNames(source, /"(handle\w+)"/g)).toEqual(types.getPropertyNames('ScriptFunctions'));
  });

  test('agree on the input traits', () => {
    const fieldNames = getStructFieldNames('InputTraits').map((name) => name.replace('?', ''));

    expect(fieldNames).toEqual(types.getPropertyNames('InputTraits'));
  });

  test.each([
    'CandidateBar',
    'FallbackLayout',
    'Frame',
    'FramedTile',
    'KeyboardEnvironment',
    'KeyboardGeometry',
    'KeyboardTheme',
    'KeyboardViewModel',
    'Panel',
    'Tile',
    'TileRow',
    'TileStyle',
    'TouchFeedback',
    'ViewUpdate',
  ])('agree on the fields of %s', (typeName) => {
    expect(getStructFieldNames(typeName)).toEqual(types.getPropertyNames(typeName));
  });
});
