import { normalizeCode } from '@tsugimeshi/core';

/**
 * Returns the production receipt verifier, for which a receipt is a single-use premium code.
 * `applyReceipt({userId, receipt, now}, entitlements)` stores what a valid receipt grants through
 * the entitlement repository, and throws `invalid_receipt` or `receipt_used` otherwise.
 */
export const createPremiumCodeVerifier = () => ({
  applyReceipt: ({ userId, receipt, now }, entitlements) =>
    entitlements.redeemCode({ userId, code: normalizeCode(receipt), now }),
});
