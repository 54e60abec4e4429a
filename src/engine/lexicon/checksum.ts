import { SECTION_NAMES, type Sections } from './format';

/** Reading every element would page in the whole file and exceed the load-time budget. */
const SAMPLES_PER_SECTION = 32;

/** Covers each section's length and evenly spaced samples of its elements. */
export function computeChecksum(sections: Sections): number {
  let checksum = 0;
  for (const name of SECTION_NAMES) {
    const section = sections[name];
    const { length } = section;
    const stride = Math.ceil(length / SAMPLES_PER_SECTION);
    checksum = (Math.imul(checksum, 31) + length) | 0;
    for (let index = 0; index < length; index += stride) {
      checksum = (Math.imul(checksum, 31) + section[index]) | 0;
    }
  }
  return checksum >>> 0;
}
