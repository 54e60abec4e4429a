import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileStore, WriteOptions } from '../../src/storage/services';

type FileStoreState = Readonly<{
  files: Readonly<Record<string, (WriteOptions & Readonly<{ contents: string }>) | undefined>>;
  failsReads: boolean;
  failsWrites: boolean;
}>;

export type FakeFileStore = FileStore & Readonly<{ store: StoreApi<FileStoreState> }>;

export function createFakeFileStore(): FakeFileStore {
  const store = createStore<FileStoreState>(() => ({
    files: {},
    failsReads: false,
    failsWrites: false,
  }));

  function readFile(fileName: string): string | null {
    const { files, failsReads } = store.getState();
    if (failsReads) {
      throw new Error(`Cannot read ${fileName}: failsReads is true`);
    }
    return files[fileName]?.contents ?? null;
  }

  function writeFile(fileName: string, contents: string, options: WriteOptions): void {
    const { files, failsWrites } = store.getState();
    if (failsWrites) {
      throw new Error(`Cannot write ${fileName}: failsWrites is true`);
    }
    store.setState({ files: { ...files, [fileName]: { ...options, contents } } });
  }

  return { store, readFile, writeFile };
}
