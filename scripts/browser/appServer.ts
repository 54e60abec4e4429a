import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import serveDirectory from 'sirv';

import { ROOT_DIRECTORY } from '../paths';

const LOOPBACK_ADDRESS = '127.0.0.1';

export type AppServer = Readonly<{ url: string; close(): Promise<void> }>;

async function exportDevApp(outputDirectory: string): Promise<void> {
  // A development bundle keeps React's warnings, which fail the run as console errors.
  const exportArguments = ['export', '--dev', '--platform', 'web', '--output-dir', outputDirectory];
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...exportArguments],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      env: { ...process.env, NODE_ENV: 'development', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/** Exports dev/ for the web to a temporary directory and serves it on a free loopback port. */
export async function startAppServer(): Promise<AppServer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'pimdai-web-'));
  const removeDirectory = (): Promise<void> => rm(directory, { recursive: true, force: true });
  try {
    await exportDevApp(directory);
  } catch (error) {
    await removeDirectory();
    throw error;
  }
  const server = createServer(serveDirectory(directory)).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await removeDirectory();
    },
  };
}
