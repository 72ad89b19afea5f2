import { MS_PER_DAY } from '@tsugimeshi/core';
import { FAKE_RECEIPTS } from '../fakeReceipts.js';

const ENTITLEMENT_FACTORIES = new Map([
  [
    FAKE_RECEIPTS.premium,
    (nowMs) => ({ premium: true, expiresAt: new Date(nowMs + 30 * MS_PER_DAY) }),
  ],
  [FAKE_RECEIPTS.expired, (nowMs) => ({ premium: true, expiresAt: new Date(nowMs - MS_PER_DAY) })],
  [FAKE_RECEIPTS.free, () => ({ premium: false, expiresAt: null })],
]);

/** Returns a verifier that accepts `FAKE_RECEIPTS` and passes any other to `productionVerifier`. */
export const createFakeReceiptVerifier = (productionVerifier) => ({
  applyReceipt(purchase, entitlements) {
    const createEntitlement = ENTITLEMENT_FACTORIES.get(purchase.receipt);
    return createEntitlement
      ? entitlements.setEntitlement(purchase.userId, createEntitlement(purchase.now.getTime()))
      : productionVerifier.applyReceipt(purchase, entitlements);
  },
});
