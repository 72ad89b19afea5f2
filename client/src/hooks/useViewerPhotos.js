import { useEffect, useState } from 'react';
import { loadEarlierPhotos } from '../store/photoQueries.js';
import { useErrorToast } from './useErrorToast.js';
import { useDiary } from './useSession.js';

/**
 * Returns `initialPhotos`. With `isAlbum`, earlier meal photos are appended whenever `index` is the
 * last one.
 */
export function useViewerPhotos(initialPhotos, { index, isAlbum }) {
  const { replica } = useDiary();
  const showError = useErrorToast();
  const [photos, setPhotos] = useState(initialPhotos);
  const needsMorePhotos = isAlbum && index === photos.length - 1;

  useEffect(() => {
    if (!needsMorePhotos) return;
    let isCurrent = true;
    loadEarlierPhotos(replica, photos.at(-1).date).then((earlierPhotos) => {
      if (isCurrent && earlierPhotos.length > 0) setPhotos([...photos, ...earlierPhotos]);
    }, showError);
    return () => {
      isCurrent = false;
    };
  }, [needsMorePhotos, photos, replica, showError]);

  return photos;
}
