/**
 * Returns the production `Billing` on the axios instance `http`. There is no store: a purchase
 * redeems a premium code from the operator. Each method resolves to `{premium, expiresAt}` as the
 * server decides it, and rejects with an `ApiError`.
 */
export function createBilling(http) {
  const getEntitlement = () => http.get('/entitlement');
  return {
    /** Whether `purchase()` also works without a code. */
    hasCheckout: false,
    getEntitlement,
    purchase: (code) => http.post('/entitlement', { receipt: code }),
    restore: getEntitlement,
  };
}
