import { numberColumn, readTable } from './tables';

test('an invalid cell is reported with its table and line', () => {
  expect(() => readTable('generated/provinces.tsv', { thai: numberColumn })).toThrow(
    'generated/provinces.tsv, line 2',
  );
});
