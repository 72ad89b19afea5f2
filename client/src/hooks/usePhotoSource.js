import { useCallback, useEffect, useState } from 'react';
import { getMediaPath } from '../services/api/mediaApi.js';
import { useAuthorizedSource } from './useAuthorizedSource.js';
import { useDiary } from './useSession.js';

/**
 * Returns `resolveSource(photoKey, size)`, which resolves to `{uri}` of this phone's own file, or
 * else to `{uri, headers}` of the server's copy in `size` (`full` or `thumbnail`).
 */
export function usePhotoSourceResolver() {
  const photoStore = useDiary()?.photoStore;
  const getAuthorizedSource = useAuthorizedSource();
  return useCallback(
    async (photoKey, size) => {
      const photo = await photoStore?.findPhoto(photoKey).catch(() => null);
      return photo ? { uri: photo.uri } : getAuthorizedSource(getMediaPath(photoKey, size));
    },
    [photoStore, getAuthorizedSource],
  );
}

/** Returns the image source of `photoKey`, or null until it is resolved. */
export function usePhotoSource(photoKey, size) {
  const resolveSource = usePhotoSourceResolver();
  const [resolved, setResolved] = useState(null);
  useEffect(() => {
    let isCurrent = true;
    resolveSource(photoKey, size).then((source) => isCurrent && setResolved({ photoKey, source }));
    return () => {
      isCurrent = false;
    };
  }, [resolveSource, photoKey, size]);
  return resolved?.photoKey === photoKey ? resolved.source : null;
}
