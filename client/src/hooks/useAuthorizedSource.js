import { useCallback } from 'react';
import { useServices } from './useRuntime.js';
import { useSession } from './useSession.js';

/**
 * Returns a function from an API path to `{uri, headers}`, for requests that native code makes:
 * an image source, or the argument of `sharing.shareFile`.
 */
export function useAuthorizedSource() {
  const { apiUrl } = useServices();
  const { token } = useSession();
  return useCallback(
    (path) => ({
      uri: apiUrl.replace(/\/$/, '') + path,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [apiUrl, token],
  );
}
