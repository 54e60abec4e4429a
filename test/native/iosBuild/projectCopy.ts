import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { ASSETS_DIRECTORY, ROOT_DIRECTORY } from '../../../scripts/paths';

const PROJECT_PATHS = [
  'app.config.ts',
  'assets',
  'data',
  'modules',
  'package.json',
  'plugins',
  'scripts',
  'src',
  'tsconfig.json',
];

/** The directory is deleted after the calling file's tests. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'pimdai-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Copies the project without its compiled assets, as a fresh clone has it. */
export function copyProject(directory: string) {
  for (const name of PROJECT_PATHS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), {
      recursive: true,
      filter: (sourcePath) => sourcePath !== ASSETS_DIRECTORY,
    });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
}

/** Runs a command of an installed package, and returns its standard output. */
export function runPackageCommand(directory: string, command: readonly string[], environment = {}) {
  return execFileSync('npx', ['--no', '--', ...command], {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', NODE_ENV: 'production', ...environment },
    stdio: 'pipe',
  });
}
