import { useEffect, useEffectEvent } from 'react';
import { useOverlay } from './useRuntime.js';
import { useTranslation } from './useTranslation.js';

/**
 * Returns the client `clientId` of `clients`, if both are given. When that client leaves the list,
 * it closes the sheets that may show their records, says so and calls `onLinkEnd`.
 */
export function useSelectedClient(clients, clientId, onLinkEnd) {
  const { t } = useTranslation();
  const { closeAllSheets, showToast } = useOverlay();
  const client = clients?.find(({ id }) => id === clientId);
  const hasLinkEnded = Boolean(clients && clientId && !client);

  const handleLinkEnd = useEffectEvent(() => {
    closeAllSheets();
    showToast(t('links.end.done'));
    onLinkEnd();
  });
  useEffect(() => {
    if (hasLinkEnded) handleLinkEnd();
  }, [hasLinkEnded]);

  return client;
}
