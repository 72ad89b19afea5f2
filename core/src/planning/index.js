export * from './avoidTermInput.js';
export * from './dishMutations.js';
export * from './generatePlan.js';
export * from './lastWeek.js';
export * from './mealContent.js';
export { REPEAT_WINDOW_DAYS } from './planCosts.js';
export * from './planMutations.js';
export * from './shoppingList.js';
export * from './treatDay.js';
