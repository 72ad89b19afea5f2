export { AiError } from './AiError.js';
export { createAiService } from './createAiService.js';
export { getCatalogIndex as prepareFoodIndex } from './foods/foodIndex.js';
export { PLAN_PREFERENCES } from './plan/preferences.js';
