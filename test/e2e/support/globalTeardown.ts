export default async function closeSharedServer(): Promise<void> {
  await globalThis.appServer.close();
}
