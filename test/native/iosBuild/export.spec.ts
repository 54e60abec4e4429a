import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../../scripts/paths';
import { createTemporaryDirectory, runPackageCommand } from './projectCopy';

const outputDirectory = createTemporaryDirectory();
let sourcePaths: string[];

beforeAll(() => {
  // The Hermes compiler has no Arm Linux build.
  const command = ['expo', 'export', '--platform', 'ios', '--no-bytecode', '--source-maps'];
  runPackageCommand(ROOT_DIRECTORY, [...command, '--output-dir', outputDirectory]);

  sourcePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.js.map'))
    .flatMap(
      (filePath) => JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8')).sources,
    );
});

test('the iOS bundle runs the app on the native services', () => {
  expect(sourcePaths).toEqual(
    expect.arrayContaining(['/index.ts', '/src/App.tsx', '/src/native/nativeServices.ts']),
  );
});

test('the iOS bundle has no development, test or build code', () => {
  expect(sourcePaths.filter((sourcePath) => /^\/(dev|scripts|test)\//.test(sourcePath))).toEqual(
    [],
  );
});
