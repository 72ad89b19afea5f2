import { createBilling } from '@tsugimeshi/client/src/services/billing.js';
import { FAKE_RECEIPTS } from './fakeReceipts.js';

/**
 * Returns a `Billing` whose checkout grants 30 days of premium at once, with a receipt that only the
 * dev backend accepts. A premium code is redeemed as in production.
 */
export function createFakeBilling(http) {
  const billing = createBilling(http);
  return {
    ...billing,
    hasCheckout: true,
    purchase: (code) => billing.purchase(code ?? FAKE_RECEIPTS.premium),
    /** Puts the account in `state`: `premium`, `expired` or `free`. */
    setState: (state) => billing.purchase(FAKE_RECEIPTS[state]),
  };
}
