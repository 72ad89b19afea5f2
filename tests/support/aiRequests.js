import { randomUUID } from 'node:crypto';

/** Returns the multipart body of an AI request with the JPEG buffers `images`. */
export function createAiForm({ images, ...fields }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  for (const image of images) form.append('file', new Blob([image]), 'photo.jpg');
  return form;
}

/** Posts to /ai/`feature` as `account`, in English and with a new `requestId` unless `fields` has them. */
export function requestAi(account, feature, fields) {
  const body = { requestId: randomUUID(), language: 'en', ...fields };
  return account.request('POST', `/ai/${feature}`, body.images ? createAiForm(body) : body);
}

/** Returns the number of AI uses that count against the quota of `account`. */
export const countAiUses = async (account) =>
  (await account.request('GET', '/account')).body.aiUsage.used;
