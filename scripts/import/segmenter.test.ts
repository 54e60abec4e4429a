import { createSegmenter, UNKNOWN_TOKEN } from './segmenter';

const segmentThai = createSegmenter(
  new Map(Object.entries({ ตา: 0.01, กลม: 0.01, ตาก: 0.001, ลม: 0.01 })),
);

test('the most probable division wins', () => {
  expect(segmentThai('ตากลม')).toEqual(['ตา', 'กลม']);
});

test('no word ends before a vowel mark', () => {
  expect(segmentThai('ลมี')).toEqual([UNKNOWN_TOKEN, UNKNOWN_TOKEN]);
});
