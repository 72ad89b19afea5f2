import { useEffect, useRef, useState } from 'react';
import { preparePhotos } from '../store/preparePhotos.js';
import { useErrorToast } from './useErrorToast.js';
import { useServices } from './useRuntime.js';

/**
 * Takes or chooses up to `maxCount` photos and passes them to `onCapture(photos, {failureCodes})`,
 * prepared and not yet saved: `{uri, capturedAt}`, where `capturedAt` is the EXIF `{date, time}` or
 * null. Each `uri` is a temporary JPEG that is deleted when the calling component unmounts.
 * Render the result with `<PhotoCaptureControls capture={…} />`.
 */
export function usePhotoCapture({ maxCount, onCapture }) {
  const services = useServices();
  const { camera, photoPicker, fileStore } = services;
  const showError = useErrorToast();
  const [state, setState] = useState({});
  const lifetimeRef = useRef(null);

  useEffect(() => {
    const lifetime = { isMounted: true, uris: [], activeTask: Promise.resolve() };
    lifetimeRef.current = lifetime;
    return () => {
      lifetime.isMounted = false;
      // `onCapture` may still be reading the files.
      lifetime.activeTask.then(() => lifetime.uris.forEach(fileStore.deleteTemporaryFile));
    };
  }, [fileStore]);

  async function deliverPhotos(sources, lifetime) {
    const { photos, failureCodes } = await preparePhotos(services, sources, {
      maxCount,
      onProgress: (progress) => setState({ progress }),
    });
    lifetime.uris.push(...photos.map((photo) => photo.uri));
    try {
      if (photos.length > 0 && lifetime.isMounted) await onCapture(photos, { failureCodes });
    } catch (error) {
      showError(error, 'errors.saveFailed');
    }
    setState({ failureCodes });
  }

  function acceptSources(sources) {
    const lifetime = lifetimeRef.current;
    lifetime.activeTask = deliverPhotos(sources, lifetime);
    return lifetime.activeTask;
  }

  return {
    /** `isCameraOpen`, `deniedSource` (`camera` or `library`), `progress` and `failureCodes`. */
    ...state,
    maxCount,
    acceptSources,
    closeCamera: () => setState({}),

    async openCamera() {
      try {
        const isGranted = await camera.requestPermission();
        setState(isGranted ? { isCameraOpen: true } : { deniedSource: 'camera' });
      } catch (error) {
        showError(error);
      }
    },

    async openLibrary() {
      try {
        await acceptSources(await photoPicker.pickPhotos({ maxCount }));
      } catch (error) {
        if (error.code === 'permission_denied') setState({ deniedSource: 'library' });
        else showError(error, 'photos.pickerFailed');
      }
    },
  };
}
