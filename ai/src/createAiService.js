import { isNamedByUser } from '@tsugimeshi/core';
import { AiError } from './AiError.js';
import { createFoodIndex } from './foods/foodIndex.js';
import { resolveMentions } from './foods/resolveMentions.js';
import { resolveIngredients } from './fridge/resolveIngredients.js';
import { suggestDishes } from './fridge/suggestDishes.js';
import { createOcrPool } from './menu/createOcrPool.js';
import { selectDishNames } from './menu/selectDishNames.js';
import { createModelClient } from './model/createModelClient.js';
import { createModelReader } from './model/createModelReader.js';
import { planWeek } from './plan/planWeek.js';
import { reviewWeek } from './review/reviewWeek.js';
import { parseSentence } from './sentence/parseSentence.js';

const createRequestIndex = ({ language, menuLanguage, diary }) =>
  createFoodIndex({
    language,
    textLanguage: menuLanguage,
    ownDishes: diary?.storedDishes.filter((dish) => !dish.isHidden && isNamedByUser(dish)),
  });

/**
 * Returns the six features. Each takes `{language, diary, signal}` and its own inputs, resolves to
 * its result with the `extractor` that produced it, and throws `AiError`. `images` are JPEG buffers.
 *
 * `diary` is `{now, mealTimes, storedDishes, avoidTerms, mealLogs, planEntries, exerciseLogs,
 * getGuideKcal(date), getWeightChangeKg(from, to)}`; it holds no absolute weight.
 * @param {object} [options]
 * @param {object} [options.model] the settings of `createModelClient`
 * @param {object} [options.photoReader] reads photos if there is no model:
 *   `{extractor, readMealPhotos, readFridgePhotos}`, as in `createModelReader`
 * @param {number} [options.ocrConcurrency]
 */
export function createAiService({
  model: modelSettings,
  photoReader: otherReader,
  ocrConcurrency,
} = {}) {
  const model = modelSettings && createModelClient(modelSettings);
  const modelReader = model && createModelReader(model);
  const photoReader = modelReader ?? otherReader;
  const textExtractor = model ? 'model' : 'builtIn';
  const isFromModel = Boolean(model);
  const ocrPool = createOcrPool({ concurrency: ocrConcurrency });

  function requirePhotoReader() {
    if (photoReader) return photoReader;
    throw new AiError('ai_not_configured', 'Reading photos requires MODEL_BASE_URL');
  }

  async function recognizeMenu({ images, menuLanguage, signal }, foodIndex) {
    const names = [];
    for (const image of images) {
      const runs = await ocrPool.recognizePage({ image, language: menuLanguage }, signal);
      names.push(...(await selectDishNames(runs, foodIndex)));
    }
    return Array.from(new Set(names), (name) => ({ name }));
  }

  return {
    canReadPhotos: Boolean(photoReader),

    async readSentence(input) {
      const foodIndex = createRequestIndex(input);
      const mentions = model
        ? await modelReader.readSentence(input)
        : parseSentence(input.text, foodIndex);
      const items = await resolveMentions(mentions, foodIndex, { isFromModel });
      return { items, extractor: textExtractor };
    },

    async readPhoto(input) {
      const mentions = await requirePhotoReader().readMealPhotos(input);
      const items = await resolveMentions(mentions, createRequestIndex(input), { isFromModel });
      return { items, extractor: photoReader.extractor };
    },

    async readMenu({ menuLanguage, ...request }) {
      const input = { ...request, menuLanguage: menuLanguage ?? request.language };
      const foodIndex = createRequestIndex(input);
      const mentions = await (model
        ? modelReader.readMenuPhotos(input)
        : recognizeMenu(input, foodIndex));
      const items = await resolveMentions(mentions, foodIndex, { isFromModel, isMenu: true });
      return { items, extractor: textExtractor };
    },

    async suggestFromFridge(input) {
      const { text = '', images = [] } = input;
      const foodIndex = createRequestIndex(input);
      const hasPhotos = images.length > 0;
      const photoMentions = hasPhotos ? await requirePhotoReader().readFridgePhotos(input) : [];
      const ingredients = resolveIngredients(
        [...parseSentence(text, foodIndex), ...photoMentions],
        foodIndex,
      );
      const ingredientIds = ingredients.flatMap(({ id }) => id ?? []);
      const suggestions = suggestDishes({ ...input, ingredientIds });
      if (suggestions.length === 0) {
        throw new AiError('ai_unreadable', 'The input names no ingredient of any allowed dish');
      }
      return { ingredients, suggestions, extractor: hasPhotos ? photoReader.extractor : 'builtIn' };
    },

    planWeek: (input) => planWeek(input, model),
    reviewWeek: (input) => reviewWeek(input, model),
    close: () => ocrPool.close(),
  };
}
