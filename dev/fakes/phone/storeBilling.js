import { createFakeReceipt } from '../server/fakeStoreBilling.js';
import { createId } from './createId.js';

/** A store whose receipts the server's `fakeStoreBilling` confirms. */
export function createFakeStoreBilling() {
  return {
    async purchaseSubscription(orgId) {
      return createFakeReceipt(orgId, createId());
    },
  };
}
