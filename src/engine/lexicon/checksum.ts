import { SECTION_NAMES, type Sections } from './format';

/** Reading every element would page in the whole file and exceed the load-time budget. */
const SAMPLES_PER_SECTION = 32;
/** The short sections describe the others, so one wrong element there could make the decoder throw. */
const MAX_FULLY_CHECKED_LENGTH = 4096;

/** Covers each section's length, all of a short section, and evenly spaced samples of a long one. */
export function computeChecksum(sections: Sections): number {
  let checksum = 0;
  for (const name of SECTION_NAMES) {
    const section = sections[name];
    const { length } = section;
    const stride = length <= MAX_FULLY_CHECKED_LENGTH ? 1 : Math.ceil(length / SAMPLES_PER_SECTION);
    checksum = (Math.imul(checksum, 31) + length) | 0;
    for (let index = 0; index < length; index += stride) {
      checksum = (Math.imul(checksum, 31) + section[index]) | 0;
    }
  }
  return checksum >>> 0;
}
