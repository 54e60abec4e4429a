import { DAY_MS } from '../../src/plan/trial';
import type { FakeDevice } from '../fakes/fakeDevice';
import { seedLearnedWords } from '../fakes/seedDevice';

const SAMPLE_WORDS: readonly [thai: string, roman: string, picks: number, ageInDays: number][] = [
  ['ข้าว', 'khao', 12, 0],
  ['คิดถึง', 'kidteung', 9, 0],
  ['พลอย', 'ploy', 5, 1],
  ['ไหม', 'mai', 7, 1],
  ['เชียงใหม่', 'chiangmai', 3, 4],
  ['ใกล้', 'klai', 2, 6],
  ['น้ำแข็ง', 'namkeng', 1, 9],
  ['เสื้อ', 'suea', 1, 9],
  ['ปู่', 'pu', 4, 20],
];

/** Learned words for screenshots and for tests of the app's list. */
export function seedSampleWords(device: FakeDevice): void {
  const nowMs = device.clock.getTimeMs();
  seedLearnedWords(
    device,
    SAMPLE_WORDS.map(([thai, roman, picks, ageInDays]) => ({
      id: roman,
      roman,
      romanKey: roman,
      thai,
      picks,
      lastUsedAt: nowMs - ageInDays * DAY_MS,
    })),
  );
}
