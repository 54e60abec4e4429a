import * as fc from 'fast-check';

import { FIRST_LETTER_CODE } from '../../src/engine/lexicon/format';
import { findLetterPath } from '../../src/engine/lexicon/trie';
import { buildTrie } from './doubleArrayTrie';

test('a trie finds exactly the keys that it was built from', () => {
  const keyList = fc.array(fc.stringMatching(/^[a-e]{1,5}$/), { maxLength: 200, size: 'max' });
  const property = fc.property(keyList, keyList, (keys, otherKeys) => {
    const valuesByKey = new Map(keys.map((key) => [key, [key]]));
    const { base, label, valuesByNode } = buildTrie(valuesByKey);

    for (const key of [...keys, ...otherKeys]) {
      const node = findLetterPath(base, label, key, FIRST_LETTER_CODE);
      expect(valuesByNode[node] ?? []).toEqual(valuesByKey.get(key) ?? []);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});
