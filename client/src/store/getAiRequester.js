import { createAiApi } from '../services/api/aiApi.js';
import { ApiError } from '../services/api/httpClient.js';
import { createAiRequester } from './aiRequester.js';
import { withUploadFiles } from './aiUploads.js';

const requestersByDiary = new WeakMap();

/** The server works from its own copy of the dishes, avoid terms, plans and logs. */
async function pushPendingChanges({ replica, syncScheduler }) {
  const hasPendingChanges = () => replica.store.getState().pendingCount > 0;
  if (!hasPendingChanges() || (await syncScheduler.runNow()) || !hasPendingChanges()) return;
  throw new ApiError({ code: 'network', message: 'The pending changes could not be pushed' });
}

/** Returns the requester of `diary` (see `createAiRequester`), whose request ids outlive a screen. */
export function getAiRequester({ services, http }, diary) {
  if (!requestersByDiary.has(diary)) {
    const { preparePhoto, fileStore, createUuid } = services;
    const uploadDependencies = { http, photoStore: diary.photoStore, preparePhoto, fileStore };
    const requestAi = createAiRequester({
      aiApi: createAiApi(http, fileStore),
      pushPendingChanges: () => pushPendingChanges(diary),
      withUploadFiles: (input, upload) => withUploadFiles(uploadDependencies, input, upload),
      createUuid,
    });
    requestersByDiary.set(diary, requestAi);
  }
  return requestersByDiary.get(diary);
}
