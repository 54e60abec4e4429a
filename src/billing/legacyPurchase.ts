import type { ReceiptInfo } from './billing';

/** Compares dot-separated numbers component by component; a missing component counts as 0. */
function compareBuildNumbers(first: string, second: string): number {
  const firstComponents = first.split('.').map(Number);
  const secondComponents = second.split('.').map(Number);
  const componentCount = Math.max(firstComponents.length, secondComponents.length);
  for (let index = 0; index < componentCount; index++) {
    const difference = (firstComponents[index] ?? 0) - (secondComponents[index] ?? 0);
    if (difference !== 0) {
      return difference;
    }
  }
  return 0;
}

function isBuildNumber(text: string): boolean {
  return /^\d+(\.\d+)*$/.test(text);
}

/** Sandbox and TestFlight receipts never count: their original version is always "1.0". */
export function isLegacyPurchase(receipt: ReceiptInfo, lastPaidBuildNumber: string): boolean {
  return (
    receipt.isProduction &&
    isBuildNumber(receipt.originalAppVersion) &&
    compareBuildNumbers(receipt.originalAppVersion, lastPaidBuildNumber) <= 0
  );
}
