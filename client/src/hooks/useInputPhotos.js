import { MAX_PHOTOS_PER_AI_REQUEST } from '@tsugimeshi/core';
import { useState } from 'react';
import { usePhotoCapture } from './usePhotoCapture.js';

/** Returns `{photos, capture, onRemove}`, the props of `InputPhotos`. The photos are never saved. */
export function useInputPhotos() {
  const [photos, setPhotos] = useState([]);
  const capture = usePhotoCapture({
    maxCount: MAX_PHOTOS_PER_AI_REQUEST - photos.length,
    onCapture: (newPhotos) => setPhotos((current) => [...current, ...newPhotos]),
  });
  const onRemove = (photo) => setPhotos((current) => current.filter((other) => other !== photo));
  return { photos, capture, onRemove };
}
