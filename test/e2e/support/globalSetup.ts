import { type AppServer, startAppServer } from '../../../scripts/browser/appServer';

declare global {
  var appServer: AppServer;
}

/** Exports the app once for all test files. Jest requires the default export. */
export default async function startSharedServer(): Promise<void> {
  globalThis.appServer = await startAppServer();
  process.env.PIMDAI_APP_URL = globalThis.appServer.url;
}
