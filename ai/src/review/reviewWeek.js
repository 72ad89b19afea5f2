import { hashText, sanitizeText } from '@tsugimeshi/core';
import { z } from 'zod';
import { AiError } from '../AiError.js';
import { getLanguageName } from '../model/languageNames.js';
import { collectFacts } from './collectFacts.js';
import { isNeutralWording } from './isNeutralWording.js';
import { REVIEW_MESSAGES } from './reviewMessages.js';

const wordingSchema = z.strictObject({
  text: z.string().min(1).max(600),
  idea: z.string().min(1).max(200),
});

function listIdeaNames(
  { mealCount, foodCount, vegetableMealCount, fishMealCount, exerciseMinutes },
  startDate,
) {
  const ideas = [
    vegetableMealCount < mealCount / 3 && 'vegetables',
    fishMealCount < 2 && 'fish',
    exerciseMinutes < 60 && 'walk',
    foodCount < mealCount && 'newDish',
  ].filter(Boolean);
  return [...ideas.slice(hashText(startDate) % (ideas.length || 1)), 'planAhead'];
}

function composeWording(facts, { language, startDate, diary }) {
  const messages = REVIEW_MESSAGES[language];
  const { weightTrend, foodCount, mealCount, ...otherFacts } = facts;
  const sentences = Object.entries({
    mealCount,
    foodCount: foodCount > 1 && foodCount,
    ...otherFacts,
  })
    .filter(([, value]) => value)
    .map(([name, value]) => messages[name](value));
  // An idea that names a food could name one that the user avoids.
  const ideaName = listIdeaNames(facts, startDate).find(
    (name) => name !== 'fish' || diary.avoidTerms.length === 0,
  );
  return {
    text: [...sentences, messages.weightTrends[weightTrend], messages.closing]
      .filter(Boolean)
      .join(messages.separator),
    idea: messages.ideas[ideaName],
  };
}

const createRequest = (facts, idea, language) => ({
  name: 'review',
  instructions: `Write the weekly review of a food diary in ${getLanguageName(language)}, addressed to its owner.
Answer with JSON: {"text", "idea"}. text: three to five warm, neutral sentences that state "facts". idea: one sentence that offers "idea" for next week.
Add no fact or number. Never mention a weight figure, calories, a score, a streak, a percentage, a goal or anything that was not done. Never blame, warn or instruct.`,
  data: { facts: Object.fromEntries(Object.entries(facts).filter(([, value]) => value)), idea },
  schema: wordingSchema,
  maxTokens: 1500,
});

/**
 * Returns `{date, language, text, idea, extractor}` for the seven days from `startDate`. A model's
 * wording that fails `isNeutralWording` is replaced by the built-in one.
 * @throws {AiError} `ai_no_records`, or the errors of `model`
 */
export async function reviewWeek(input, model) {
  const { language, startDate, signal } = input;
  const facts = collectFacts(input);
  if (facts.mealCount === 0) {
    throw new AiError('ai_no_records', 'startDate: no meal is logged in that week');
  }
  const review = {
    date: startDate,
    language,
    ...composeWording(facts, input),
    extractor: 'builtIn',
  };
  if (!model) return review;
  const answer = await model.requestAnswer(createRequest(facts, review.idea, language), signal);
  const [text, idea] = [answer.text, answer.idea].map(sanitizeText);
  const isNeutral = [text, idea].every((wording) => isNeutralWording(wording, { language, facts }));
  return isNeutral ? { ...review, text, idea, extractor: 'model' } : review;
}
