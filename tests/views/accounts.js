import { randomUUID } from 'node:crypto';
import { getDish } from '@tsugimeshi/catalog';
import { addDays, putBodyPhoto, putRecord } from '@tsugimeshi/core';
import { createSamplePhoto } from '../../dev/server/createSamplePhoto.js';
import { pushMutations } from '../../dev/server/seed/pushMutations.js';
import { seedDemoDiary } from '../../dev/server/seed/seedDemoDiary.js';
import { seedDiary } from '../../dev/server/seed/seedDiary.js';
import { TIME_ZONE, TODAY } from '../browser/openAppPage.js';
import { putMealLog } from '../e2e/support/records.js';
import { uploadPhoto } from '../support/imageFixtures.js';
import { linkAccounts, signIn } from '../support/index.js';

const NOW = { date: TODAY, time: '11:40' };

/** The options of `openAppPage` that the views assume. */
export const PAGE_OPTIONS = { ...NOW, reducedMotion: 'reduce', permissions: ['camera'] };

export const createAccount = (backend, fields) =>
  signIn(backend, { timeZone: TIME_ZONE, ...fields });

/** Resolves to a JPEG of the catalog picture `pictureId`, stamped with the page's time. */
export const createPhoto = (pictureId) => createSamplePhoto({ pictureId, ...NOW });

/** Signs in a dieter who has a profile and no other record. */
export async function createEmptyDieter(backend, { displayName = 'Jun' } = {}) {
  const account = await createAccount(backend, { displayName });
  await seedDiary({ backend, account, now: NOW }, { dayCount: 0 });
  return account;
}

/**
 * Signs in a dieter with the demo diary, a planned week, a photographed snack, body photos and a
 * food to avoid. `options` go to `seedDemoDiary`.
 */
export async function createDemoDieter(backend, options) {
  const account = await createAccount(backend, { displayName: 'Mika' });
  const plans = { planProbability: 1, eventNote: 'Dinner with friends' };
  await seedDemoDiary({ backend, account, now: NOW }, { dayCount: 30, plans, ...options });

  const { items, pictureId } = getDish('latte', 'en');
  const photoKeys = [await uploadPhoto(account, { bytes: await createPhoto(pictureId) })];
  const createBodyPhoto = async (date) =>
    putBodyPhoto({ date, photoKey: await uploadPhoto(account, { purpose: 'body' }) });
  await pushMutations(
    account,
    [
      putMealLog({ date: addDays(TODAY, -3), slot: 'snack', items, photoKeys }),
      await createBodyPhoto(addDays(TODAY, -60)),
      await createBodyPhoto(TODAY),
      putRecord('avoidTerm', { id: randomUUID(), text: 'mushrooms' }),
    ],
    backend.dependencies.clock.now(),
  );
  return account;
}

export const createPro = (backend) =>
  createAccount(backend, { role: 'pro', displayName: 'Aoba Clinic' });

/** Signs in a professional who is linked with Mika, the demo dieter, and with one other client. */
export async function createLinkedPro(backend, diaryOptions) {
  const account = await createPro(backend);
  await linkAccounts(await createDemoDieter(backend, diaryOptions), account);
  await linkAccounts(
    await createEmptyDieter(backend, { displayName: 'Nguyễn Thị Phương Thảo' }),
    account,
  );
  return account;
}
