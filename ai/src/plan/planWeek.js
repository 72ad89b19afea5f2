import { localizeDish } from '@tsugimeshi/catalog';
import { compareTargets, createItemsFromDish, generatePlan } from '@tsugimeshi/core';
import { AiError } from '../AiError.js';
import { chooseWithModel } from './chooseWithModel.js';
import { createPlanOptions } from './createPlanOptions.js';

/** Plans the days that have none of `choices`, without repeating their dishes. */
function planOtherDays(options, choices) {
  const isChosen = ({ dinner }) => choices.some(({ date }) => date === dinner.date);
  const chosenDays = options.days.filter(isChosen).map((dayMeals) => {
    const dayChoices = choices.filter(({ date }) => date === dayMeals.dinner.date);
    const chosenMeals = dayChoices.map(({ slot, dish }) => [
      slot,
      { ...dayMeals[slot], status: 'planned', plan: { items: createItemsFromDish(dish) } },
    ]);
    return { ...dayMeals, ...Object.fromEntries(chosenMeals) };
  });
  return generatePlan({
    ...options,
    days: options.days.filter((dayMeals) => !isChosen(dayMeals)),
    adjacentDays: [...options.adjacentDays, ...chosenDays],
  });
}

/**
 * Returns `{startDate, proposals, extractor}` for the seven days from `startDate`. A proposal is
 * `{date, slot, dishId, name, kcal, items}`, as core's `writeGeneratedPlan` takes it.
 * @throws {AiError} `ai_no_open_slots`, or the errors of `model`
 */
export async function planWeek(input, model) {
  const { diary, language, signal, startDate = diary.now.date, preferences = [] } = input;
  const options = createPlanOptions({ ...input, startDate, preferences });
  const plannerProposals = generatePlan(options);
  if (plannerProposals.length === 0) {
    throw new AiError('ai_no_open_slots', 'startDate: every slot of that week is past or taken');
  }
  const choices = model
    ? await chooseWithModel({ model, options, proposals: plannerProposals, preferences, signal })
    : [];
  const plannedMeals =
    choices.length > 0 ? [...choices, ...planOtherDays(options, choices)] : plannerProposals;
  const proposals = plannedMeals.sort(compareTargets).map(({ date, slot, dish: plannedDish }) => {
    const dish = localizeDish(plannedDish, language);
    const { id: dishId, name, kcal } = dish;
    return { date, slot, dishId, name, kcal, items: createItemsFromDish(dish) };
  });
  return { startDate, proposals, extractor: choices.length > 0 ? 'model' : 'builtIn' };
}
