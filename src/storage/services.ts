export type WriteOptions = Readonly<{ excludeFromBackup: boolean }>;

/** UTF-8 text files in one directory: the app group, or a process's private container. */
export type FileStore = Readonly<{
  /** Returns null when the file does not exist. Throws when it cannot be read. */
  readFile(fileName: string): string | null;
  /** Replaces the file atomically. Throws when the write fails or is not permitted. */
  writeFile(fileName: string, contents: string, options: WriteOptions): void;
}>;

/** The keyboard's two directories. It can write `groupFiles` only with full access. */
export type KeyboardFiles = Readonly<{ privateFiles: FileStore; groupFiles: FileStore }>;

/** Items survive a reinstall. Both calls throw while the keychain is unavailable. */
export type Keychain = Readonly<{
  /** Returns null only when the item is known not to exist. */
  readItem(key: string): string | null;
  writeItem(key: string, value: string): void;
}>;

export type Clock = Readonly<{
  /** Epoch milliseconds. */
  getTimeMs(): number;
}>;
