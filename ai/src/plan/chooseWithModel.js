import { localizeDish } from '@tsugimeshi/catalog';
import {
  countDaysBetween,
  getDishKey,
  groupBy,
  isRepeatedUse,
  listDishUses,
  REPEAT_WINDOW_DAYS,
  SLOTS,
  sumKcal,
} from '@tsugimeshi/core';
import { z } from 'zod';

// Keeps the prompt within the 4,096 tokens at which Ollama truncates by default.
const MAX_CHOICES_PER_SLOT = 14;
const MAX_PROMPT_NAME_LENGTH = 40;
const MAX_DAY_DEVIATION_FRACTION = 0.1;

const INSTRUCTIONS = `Plan meals. For each of "days", choose one dish number from "dishes" for each of its "slots".
Follow "preferences", keep the sum of a day's dishes near its "kcal", and do not repeat a lunch or dinner within ${REPEAT_WINDOW_DAYS} days.
Answer with JSON: {"<date>": {"<slot>": <dish number>}}.`;

function createRequest(proposalsByDate, choices, preferences) {
  const createDaySchema = (proposals) =>
    z.strictObject(
      Object.fromEntries(
        proposals.map(({ slot }) => [slot, z.int().min(1).max(choices[slot].length)]),
      ),
    );
  const describeDish = (dish, index) =>
    `${index + 1}. ${[...localizeDish(dish, 'en').name].slice(0, MAX_PROMPT_NAME_LENGTH).join('')}, ${dish.kcal} kcal`;
  const days = [...proposalsByDate];
  return {
    name: 'plan',
    instructions: INSTRUCTIONS,
    data: {
      preferences,
      days: days.map(([date, proposals]) => ({
        date,
        slots: proposals.map(({ slot }) => slot),
        kcal: sumKcal(proposals.map(({ dish }) => dish)),
      })),
      dishes: Object.fromEntries(SLOTS.map((slot) => [slot, choices[slot].map(describeDish)])),
    },
    schema: z.strictObject(
      Object.fromEntries(days.map(([date, proposals]) => [date, createDaySchema(proposals)])),
    ),
    maxTokens: 2000,
  };
}

const listFixedMeals = ({ days, adjacentDays, isWritable }) => [
  ...days.flatMap(Object.values).filter((meal) => !isWritable(meal)),
  ...adjacentDays.flatMap(Object.values),
];

/**
 * Lets `model` choose among the allowed dishes for the slots of the planner's `proposals`. Returns
 * `{date, slot, dish}` for the days that pass the recheck: no repeat, and energy within a tenth of
 * the guide from the planner's own choice.
 */
export async function chooseWithModel({ model, options, proposals, preferences, signal }) {
  const listChoices = (slot) => {
    const plannedDishes = proposals.filter((other) => other.slot === slot).map(({ dish }) => dish);
    return [...new Set([...plannedDishes, ...options.slotDishes[slot]])].slice(
      0,
      MAX_CHOICES_PER_SLOT,
    );
  };
  const choices = Object.fromEntries(SLOTS.map((slot) => [slot, listChoices(slot)]));
  const proposalsByDate = groupBy(proposals, ({ date }) => date);
  const answer = await model.requestAnswer(
    createRequest(proposalsByDate, choices, preferences),
    signal,
  );

  const startDate = proposals[0].date;
  const fixedUses = listDishUses(listFixedMeals(options), startDate);
  const acceptedChoices = [];
  for (const [date, dayProposals] of proposalsByDate) {
    const dayIndex = countDaysBetween(startDate, date);
    const dayChoices = dayProposals.map(({ slot }) => {
      const dish = choices[slot][answer[date][slot] - 1];
      return { date, dayIndex, slot, dish, key: getDishKey(dish) };
    });
    const [chosenKcal, plannedKcal] = [dayChoices, dayProposals].map((entries) =>
      sumKcal(entries.map(({ dish }) => dish)),
    );
    const uses = [...fixedUses, ...acceptedChoices, ...dayChoices];
    const hasRepeat = dayChoices.some((choice) => uses.some((use) => isRepeatedUse(choice, use)));
    const isNearGuide =
      Math.abs(chosenKcal - plannedKcal) <= MAX_DAY_DEVIATION_FRACTION * options.getGuideKcal(date);
    if (isNearGuide && !hasRepeat) acceptedChoices.push(...dayChoices);
  }
  return acceptedChoices;
}
