import { getCuisineForLanguage, getDish, getIngredient } from '@tsugimeshi/catalog';

const SAMPLE_DISH_IDS = {
  japanese: ['grilled-salmon', 'rice', 'miso-soup'],
  korean: ['bulgogi', 'rice', 'kimchi'],
  chinese: ['mapo-tofu', 'rice', 'tomato-egg-stir-fry'],
  vietnamese: ['beef-pho', 'fresh-spring-rolls'],
  western: ['roast-chicken', 'green-salad'],
};
const SAMPLE_INGREDIENT_IDS = ['egg', 'chicken-thigh', 'onion', 'tomato', 'cabbage', 'rice'];

/** Returns a photo reader that ignores the photos and names a sample meal or sample ingredients. */
export const createFakePhotoReader = () => ({
  extractor: 'sample',
  readMealPhotos: async ({ language }) =>
    SAMPLE_DISH_IDS[getCuisineForLanguage(language)].map((id) => ({
      name: getDish(id, language).name,
    })),
  readFridgePhotos: async ({ language }) =>
    SAMPLE_INGREDIENT_IDS.map((id) => ({ name: getIngredient(id, language).name })),
});
