import { createLinkApi } from '../services/api/linkApi.js';
import { LINKS_QUERY_KEY } from '../store/queryCache.js';
import { useRuntime } from './useRuntime.js';
import { useServerQuery } from './useServerQuery.js';

/** Returns the query of the user's `{links, pendingCodes}`. */
export function useLinks() {
  const { fetchLinks } = createLinkApi(useRuntime().http);
  return useServerQuery({ queryKey: LINKS_QUERY_KEY, queryFn: fetchLinks });
}

function ignoreNotFound(error) {
  if (error.code !== 'not_found') throw error;
}

/** Returns the link actions. Each resolves once the lists show its result, or rejects with an `ApiError`. */
export function useLinkActions() {
  const { http, queryCache } = useRuntime();
  const linkApi = createLinkApi(http);

  async function refetchAfterRequest(request) {
    const reply = await request;
    await queryCache.refetchLinks();
    return reply;
  }

  return {
    issueCode: () => refetchAfterRequest(linkApi.issueCode()),
    redeemCode: (code) => refetchAfterRequest(linkApi.redeemCode(code)),
    updateLabel: (linkId, label) => refetchAfterRequest(linkApi.updateLabel(linkId, label)),
    // The other side may have ended the link first.
    deleteLink: (id) => refetchAfterRequest(linkApi.deleteLink(id).catch(ignoreNotFound)),
  };
}
