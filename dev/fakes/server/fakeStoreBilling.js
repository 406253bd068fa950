const RECEIPT_PATTERN = /^fake-receipt:(?<orgId>[^:]+):(?<transactionId>.+)$/;

export function createFakeReceipt(orgId, transactionId) {
  return `fake-receipt:${orgId}:${transactionId}`;
}

/** A StoreBilling that confirms the receipts of `createFakeReceipt`. */
export const fakeStoreBilling = {
  async verifyReceipt(receipt) {
    return receipt.match(RECEIPT_PATTERN)?.groups ?? null;
  },
};
