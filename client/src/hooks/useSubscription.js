import { toWallClock } from '@tsugimeshi/core';
import { useCallback, useEffect, useMemo } from 'react';
import { useIsOnline, useRuntime } from './useRuntime.js';
import { useSession } from './useSession.js';

/**
 * Returns the last known entitlement as `{isPremium, expiryDate}`, with `hasCheckout`,
 * `purchase(code)` and `restore()` of the `Billing` service, which also store their result.
 */
export function useSubscription() {
  const { services, http, session } = useRuntime();
  const { premium = false, expiresAt } = useSession().account.entitlement ?? {};
  const isOnline = useIsOnline();
  const billing = useMemo(() => services.createBilling(http), [services, http]);

  const storeEntitlement = useCallback(
    async (request) => {
      await session.mergeAccount(request.then((entitlement) => ({ entitlement })));
      // The quota follows the entitlement. If this fails, the next AI screen fetches it.
      session.refreshAccount().catch(() => {});
      return request;
    },
    [session],
  );

  useEffect(() => {
    // The last known entitlement applies while the server is unreachable.
    if (isOnline) storeEntitlement(billing.getEntitlement()).catch(() => {});
  }, [isOnline, billing, storeEntitlement]);

  return {
    isPremium: premium,
    expiryDate: expiresAt ? toWallClock(expiresAt).date : undefined,
    hasCheckout: billing.hasCheckout,
    purchase: (code) => storeEntitlement(billing.purchase(code)),
    restore: () => storeEntitlement(billing.restore()),
  };
}
