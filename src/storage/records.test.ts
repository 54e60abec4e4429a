import * as v from 'valibot';

import { createFakeFileStore } from '../../dev/fakes/fakeFileStore';
import { overwriteFile } from '../../test/support/storedFiles';
import { readRecord, writeRecord, type RecordFile } from './records';

const COUNTER_FILE: RecordFile<{ count: number }> = {
  fileName: 'counter.json',
  version: 2,
  schema: v.object({ count: v.number() }),
  excludeFromBackup: false,
};

test('a written record is read back', () => {
  const files = createFakeFileStore();
  writeRecord(files, COUNTER_FILE, { count: 3 });

  expect(readRecord(files, COUNTER_FILE)).toEqual({ status: 'valid', value: { count: 3 } });
});

test('a file that does not exist is missing', () => {
  expect(readRecord(createFakeFileStore(), COUNTER_FILE).status).toBe('missing');
});

test('an I/O error makes a file unreadable, not missing', () => {
  const files = createFakeFileStore();
  files.store.setState({ failsReads: true });

  expect(readRecord(files, COUNTER_FILE).status).toBe('unreadable');
});

test.each([
  ['', 'invalid'],
  ['null', 'invalid'],
  ['{"version":2,"data":{"cou', 'invalid'],
  ['{"count":3}', 'invalid'],
  ['{"version":2,"data":{"count":"3"}}', 'invalid'],
  ['{"version":1,"data":{"count":3}}', 'invalid'],
  ['{"version":3,"data":{"count":3}}', 'newerVersion'],
])('the contents %p have the status %s', (contents, expectedStatus) => {
  const files = createFakeFileStore();
  overwriteFile(files, COUNTER_FILE.fileName, contents);

  expect(readRecord(files, COUNTER_FILE)).toEqual({ status: expectedStatus, value: null });
});

test('a failed write is reported without throwing', () => {
  const files = createFakeFileStore();
  files.store.setState({ failsWrites: true });

  expect(writeRecord(files, COUNTER_FILE, { count: 3 })).toBe(false);
});
