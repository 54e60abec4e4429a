/** The search minimizes costs: negated natural logarithms, in integer hundredths. */
const COST_PER_NAT = 100;

/** Exceeds the cost of any path, and keeps sums within 32-bit integers. */
export const MAX_COST = 1_000_000_000;

export function convertToCost(logProb: number): number {
  return Math.round(-logProb * COST_PER_NAT) | 0;
}

export function convertToScore(cost: number): number {
  return -cost / COST_PER_NAT;
}
