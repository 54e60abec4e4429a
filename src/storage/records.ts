import * as v from 'valibot';

import type { FileStore } from './services';

/** A JSON file of the form `{"version": 1, "data": ...}`. Exactly one process writes each file. */
export type RecordFile<Value> = Readonly<{
  fileName: string;
  version: number;
  schema: v.GenericSchema<unknown, Value>;
  excludeFromBackup: boolean;
}>;

/** `unreadable` is an I/O error, which may be temporary; `invalid` is malformed contents. */
type ReadResult<Value> = Readonly<
  | { status: 'valid'; value: Value }
  | { status: 'missing' | 'unreadable' | 'invalid' | 'newerVersion'; value: null }
>;

const ENVELOPE_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.unknown() }),
);

export function serializeRecord<Value>(file: RecordFile<Value>, value: Value): string {
  return JSON.stringify({ version: file.version, data: value });
}

function parseRecord<Value>(file: RecordFile<Value>, contents: string): ReadResult<Value> {
  const envelope = v.safeParse(ENVELOPE_SCHEMA, contents);
  if (!envelope.success || envelope.output.version < file.version) {
    return { status: 'invalid', value: null };
  }
  if (envelope.output.version > file.version) {
    return { status: 'newerVersion', value: null };
  }
  const data = v.safeParse(file.schema, envelope.output.data, { abortEarly: true });
  return data.success
    ? { status: 'valid', value: data.output }
    : { status: 'invalid', value: null };
}

/** Parses the result of `readContents`, which returns null for a missing item and may throw. */
export function loadRecord<Value>(
  file: RecordFile<Value>,
  readContents: () => string | null,
): ReadResult<Value> {
  let contents: string | null;
  try {
    contents = readContents();
  } catch {
    return { status: 'unreadable', value: null };
  }
  return contents === null ? { status: 'missing', value: null } : parseRecord(file, contents);
}

export function readRecord<Value>(files: FileStore, file: RecordFile<Value>): ReadResult<Value> {
  return loadRecord(file, () => files.readFile(file.fileName));
}

/** Writes the result of `serializeRecord`. After a false result, the previous contents are intact. */
export function writeContents<Value>(
  files: FileStore,
  file: RecordFile<Value>,
  contents: string,
): boolean {
  try {
    files.writeFile(file.fileName, contents, { excludeFromBackup: file.excludeFromBackup });
    return true;
  } catch {
    return false;
  }
}

/** Returns false when the write failed. */
export function writeRecord<Value>(
  files: FileStore,
  file: RecordFile<Value>,
  value: Value,
): boolean {
  return writeContents(files, file, serializeRecord(file, value));
}

/** True when the file may hold good data that a later read or a later build can use. */
export function mayBeRecoverable(result: ReadResult<unknown>): boolean {
  return result.status === 'unreadable' || result.status === 'newerVersion';
}

/** True when the file exists, or may exist, but gave no value. */
export function hasReadFailed(result: ReadResult<unknown>): boolean {
  return result.status !== 'valid' && result.status !== 'missing';
}
