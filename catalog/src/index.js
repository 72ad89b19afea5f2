export { createAvoidFilter } from './avoidFilter.js';
export { AISLES, EXERCISE_CATEGORIES } from './constants.js';
export {
  getCuisineForLanguage,
  getDish,
  getServingLabel,
  listDishes,
  listDishTerms,
  listRoughEstimates,
} from './dishes.js';
export { getExercise, listExercises } from './exercises.js';
export { findPictureId } from './findPictureId.js';
export {
  findSoleIngredientId,
  getDishIngredients,
  getIngredient,
  listIngredientAncestorIds,
  listIngredients,
  listIngredientTerms,
} from './ingredients.js';
export { describeItems, localizeDish, localizeItems } from './localize.js';
export { getPurchaseAmount, GRAMS_PER_PIECE } from './purchaseAmounts.js';
export { prepareSearch, searchDishes, searchOwnDishes } from './search/searchDishes.js';
