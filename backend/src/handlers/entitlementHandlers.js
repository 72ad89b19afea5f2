/** Returns `{premium, expiresAt}` of the user. */
export const getEntitlement = ({ repositories, clock }, userId) =>
  repositories.entitlements.getEntitlement(userId, new Date(clock.now()));

/** Applies `receipt` and returns the entitlement. Throws `rate_limited` and the verifier's errors. */
export async function redeemReceipt(dependencies, userId, receipt) {
  const { repositories, receiptVerifier, clock } = dependencies;
  // Counted first and refunded on success, so that concurrent guesses cannot pass the limit.
  await repositories.rateLimits.consumePoint('premiumCode', userId);
  const now = new Date(clock.now());
  await receiptVerifier.applyReceipt({ userId, receipt, now }, repositories.entitlements);
  await repositories.rateLimits.refundPoint('premiumCode', userId);
  return getEntitlement(dependencies, userId);
}
