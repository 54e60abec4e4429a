/** A stretch of text that no word covers. */
export const UNKNOWN_TOKEN = '<unknown>';

export type SegmentThai = (thai: string) => string[];

const UNKNOWN_CLUSTER_LOG_PROB = -22;
/** No word starts with a following vowel, a mark or a silenced letter, or ends with a leading vowel. */
const CLUSTER_START_PATTERN = /(?<![เ-ไั])(?![ะ-ฺๅ็-๎]|.[ิุ]?์)/y;

function isClusterStart(thai: string, index: number): boolean {
  CLUSTER_START_PATTERN.lastIndex = index;
  return index === thai.length || CLUSTER_START_PATTERN.test(thai);
}

/** The returned function finds the most probable division of unspaced Thai into words. */
export function createSegmenter(frequencies: ReadonlyMap<string, number>): SegmentThai {
  const wordPrefixes = new Set<string>();
  for (const word of frequencies.keys()) {
    for (let length = 1; length <= word.length; length++) {
      wordPrefixes.add(word.slice(0, length));
    }
  }

  return (thai) => {
    const bestByEnd = [{ logProb: 0, start: 0, token: '' }];
    const addToken = (start: number, end: number, token: string, tokenLogProb: number): void => {
      const logProb = bestByEnd[start].logProb + tokenLogProb;
      if (bestByEnd[end] === undefined || logProb > bestByEnd[end].logProb) {
        bestByEnd[end] = { logProb, start, token };
      }
    };
    let clusterEnd = 0;
    for (let start = 0; start < thai.length; start = clusterEnd) {
      do {
        clusterEnd++;
      } while (!isClusterStart(thai, clusterEnd));
      addToken(start, clusterEnd, UNKNOWN_TOKEN, UNKNOWN_CLUSTER_LOG_PROB);
      for (let end = clusterEnd; end <= thai.length; end++) {
        const word = thai.slice(start, end);
        if (!wordPrefixes.has(word)) {
          break;
        }
        const frequency = frequencies.get(word);
        if (frequency !== undefined && isClusterStart(thai, end)) {
          addToken(start, end, word, Math.log(frequency));
        }
      }
    }

    const tokens: string[] = [];
    for (let end = thai.length; end > 0; end = bestByEnd[end].start) {
      tokens.push(bestByEnd[end].token);
    }
    return tokens.reverse();
  };
}
