import { addDays, buildDayMeals, DAYS_PER_WEEK, getNextSlot } from '@tsugimeshi/core';
import { encodePhoto } from '../../services/media/encodePhoto.js';
import { toZonedWallClock } from '../../timeZones.js';
import { getAccount } from '../accountHandlers.js';
import { loadDiary, loadDishes } from './loadDiary.js';
import { addQuotaUsage, runMeteredRequest } from './runMeteredRequest.js';

const getUserTime = ({ clock }, { timeZone }) => toZonedWallClock(new Date(clock.now()), timeZone);

/** Returns a handler that meters `computeResult(dependencies, userId, input)` as `feature`. */
const createHandler = (feature, computeResult) => (dependencies, userId, request) => {
  const { requestId, filePaths = [] } = request;
  return runMeteredRequest(
    dependencies,
    { userId, requestId, feature },
    async ({ user, signal }) => {
      // Re-encoding applies the orientation and removes GPS tags before a model sees the photo.
      const images = [];
      for (const filePath of filePaths) images.push((await encodePhoto(filePath)).full);
      const now = getUserTime(dependencies, user);
      return computeResult(dependencies, userId, { ...request, images, now, signal });
    },
  );
};

const createItemHandler = (feature, methodName) =>
  createHandler(feature, async ({ ai, repositories }, userId, input) =>
    ai[methodName]({ ...input, diary: await loadDishes(repositories, userId) }),
  );

/** Returns the next open main meal of `date`, or the following day's dinner if it has none. */
function findOpenMeal(diary, date) {
  const slot = getNextSlot({ ...diary, dayMeals: buildDayMeals({ ...diary, date }) });
  return slot === 'snack' ? { date: addDays(date, 1), slot: 'dinner' } : { date, slot };
}

const suggestFromFridge = createHandler('fridge', async ({ ai, repositories }, userId, input) => {
  const { now, date = now.date, slot } = input;
  const diary = await loadDiary(repositories, userId, { now, startDate: date });
  const target = slot ? { date, slot } : findOpenMeal(diary, date);
  return { ...target, ...(await ai.suggestFromFridge({ ...input, diary })) };
});

const planWeek = createHandler('plan', async ({ ai, repositories }, userId, input) => {
  const { now, startDate = now.date, requestId } = input;
  const diary = await loadDiary(repositories, userId, { now, startDate });
  return ai.planWeek({ ...input, diary, startDate, seed: requestId });
});

const writeReview = createHandler('review', async ({ ai, repositories }, userId, input) =>
  ai.reviewWeek({ ...input, diary: await loadDiary(repositories, userId, input) }),
);

async function reviewWeek(dependencies, userId, request) {
  const { user } = await getAccount(dependencies, userId);
  const { startDate = addDays(getUserTime(dependencies, user).date, 1 - DAYS_PER_WEEK) } = request;
  const storedReview = await dependencies.repositories.records.findRecord(
    userId,
    'weeklyReview',
    startDate,
  );
  const { text, idea, language = request.language } = storedReview ?? {};
  return storedReview && language === request.language
    ? addQuotaUsage(dependencies, userId, {
        date: startDate,
        language,
        text,
        idea,
        extractor: null,
      })
    : writeReview(dependencies, userId, { ...request, startDate });
}

/** By feature: `(dependencies, userId, request)` resolves to the route's reply. */
export const AI_FEATURE_HANDLERS = {
  sentence: createItemHandler('sentence', 'readSentence'),
  photo: createItemHandler('photo', 'readPhoto'),
  menu: createItemHandler('menu', 'readMenu'),
  fridge: suggestFromFridge,
  plan: planWeek,
  review: reviewWeek,
};
