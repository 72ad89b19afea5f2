import { LANGUAGES, RECORD_SCHEMAS } from '@tsugimeshi/core';
import { expect, test } from 'vitest';
import { createAiDiary } from '../../../tests/support/createAiDiary.js';
import { isNeutralWording } from './isNeutralWording.js';
import { REVIEW_MESSAGES } from './reviewMessages.js';
import { reviewWeek } from './reviewWeek.js';

const diary = createAiDiary({
  exerciseLogs: [{ date: '2027-01-05', minutes: 45 }],
  getWeightChangeKg: () => 1.37,
});
const createReview = (language, answer) =>
  reviewWeek(
    { language, diary, startDate: '2027-01-04' },
    answer && { requestAnswer: async () => answer },
  );

test.each(LANGUAGES)("%s: the review states the week's facts and no weight", async (language) => {
  const review = RECORD_SCHEMAS.weeklyReview.parse(await createReview(language));
  expect(review.text).toMatch(/21.*45/);
  expect(review.text).not.toMatch(/1[.,][34]|undefined/);
  expect(review.idea).toBeTruthy();
});

test.each(LANGUAGES)('%s: every built-in sentence passes the check on tone', (language) => {
  const { separator, weightTrends, ideas, ...sentences } = REVIEW_MESSAGES[language];
  const texts = Object.values({ ...weightTrends, ...sentences, ...Object.values(ideas) }).map(
    (message) => (typeof message === 'function' ? message(7) : message),
  );
  expect(texts).toHaveLength(16);
  expect(texts.filter((text) => !isNeutralWording(text, { language, facts: {} }))).toEqual([]);
});

test("a model's neutral wording is used", async () => {
  const answer = {
    text: 'You enjoyed 21 meals this week.',
    idea: 'How about a walk by the river?',
  };
  expect(await createReview('en', answer)).toMatchObject({ ...answer, extractor: 'model' });
});

test.each([
  ['en', 'You now weigh sixty kilos.'],
  ['en', 'You are at 61.5 now.'],
  ['en', 'Your score is excellent.'],
  ['en', 'You went over your guide.'],
  ['en', 'You logged 7 days in a row.'],
  ['ja', '少し食べ過ぎでしたね。'],
  ['ja', 'You had a lovely week.'],
  ['ko', '채소가 부족했어요.'],
  ['zh-Hans', '你吃得太多了。'],
  ['zh-Hant', '距離目標還差一點。'],
  ['vi', 'Bạn đã ăn vượt mức.'],
])('%s: the wording "%s" is replaced by the built-in one', async (language, text) => {
  const expected = await createReview(language);
  expect(await createReview(language, { text, idea: expected.idea })).toEqual(expected);
});
