import { deleteRecord, getPhotoTarget, moveBodyPhoto, putBodyPhoto } from '@tsugimeshi/core';
import { useCommit } from './useCommit.js';
import { useErrorToast } from './useErrorToast.js';
import { useToday } from './useRuntime.js';
import { useDiary } from './useSession.js';

/** Returns the actions on body photos. */
export function useBodyPhotoActions() {
  const commit = useCommit();
  const { photoStore } = useDiary();
  const showError = useErrorToast();
  const today = useToday();

  async function buildMutation({ uri, capturedAt }) {
    const { date } = getPhotoTarget(capturedAt, { defaultTarget: { date: today }, today });
    return putBodyPhoto({ date, photoKey: await photoStore.savePhoto({ uri, purpose: 'body' }) });
  }

  return {
    /** Stores prepared `photos`, each on its capture date. Resolves to whether they were saved. */
    addBodyPhotos: (photos) => commit(() => Promise.all(photos.map(buildMutation))),

    moveBodyPhoto: (bodyPhoto, date) => commit(moveBodyPhoto(bodyPhoto, date)),

    /** Deletes the record and, at once, this phone's file, so there is no Undo. */
    async deleteBodyPhoto({ id, photoKey }) {
      if (!(await commit([deleteRecord('bodyPhoto', id)]))) return;
      await photoStore.deletePhoto({ photoKey, purpose: 'body' }).catch(showError);
    },
  };
}
