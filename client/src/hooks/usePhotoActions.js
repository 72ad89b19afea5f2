import { groupPhotosByMeal, importMealPhotos, removeMealPhoto } from '@tsugimeshi/core';
import { useCommit } from './useCommit.js';
import { useErrorToast } from './useErrorToast.js';
import { usePhotoSourceResolver } from './usePhotoSource.js';
import { useServices } from './useRuntime.js';
import { useDiary } from './useSession.js';
import { useTranslation } from './useTranslation.js';

/** Returns the actions on meal photos. Those that write offer Undo and resolve to whether they saved. */
export function usePhotoActions() {
  const commit = useCommit();
  const { t } = useTranslation();
  const { photoStore } = useDiary();
  const { sharing } = useServices();
  const resolveSource = usePhotoSourceResolver();
  const showError = useErrorToast();

  async function buildImportMutations(photos, onProgress, context) {
    const savedPhotos = [];
    for (const photo of photos) {
      onProgress?.({ completedCount: savedPhotos.length, totalCount: photos.length });
      const photoKey = await photoStore.savePhoto({ uri: photo.uri, purpose: 'meal' });
      savedPhotos.push({ ...photo, photoKey });
    }
    const mutations = [];
    for (const group of groupPhotosByMeal(savedPhotos)) {
      const meal = await context.loadMeal(group.target);
      mutations.push(...importMealPhotos(meal, group.photos, context));
    }
    return mutations;
  }

  return {
    /** Stores prepared `photos` (`{uri, capturedAt, target}`) in their meals as one action. */
    addPhotos: (photos, onProgress) =>
      commit(
        (context) => buildImportMutations(photos, onProgress, context),
        t('photos.toast.added', { count: photos.length }),
      ),

    removePhoto: ({ photoKey, date, slot }) =>
      commit(
        async ({ loadMeal }) => removeMealPhoto(await loadMeal({ date, slot }), photoKey),
        t('photos.toast.removed'),
      ),

    async sharePhoto({ photoKey, date, slot }) {
      const source = await resolveSource(photoKey, 'full');
      const file = { ...source, fileName: `${date}-${slot}.jpg`, mimeType: 'image/jpeg' };
      await sharing.shareFile(file).catch(showError);
    },
  };
}
