/** The filter chips of My Menu, by the last part of their message key. */
export const DISH_FILTERS = {
  all: () => true,
  usualMeals: (dish) => dish.source === 'frequent' && dish.category === 'meal',
  frequentFoods: (dish) => dish.source === 'frequent' && dish.category !== 'meal',
  ownDishes: (dish) => dish.source !== 'frequent',
};
