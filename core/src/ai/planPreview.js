import { getItemKey } from '../meals/items.js';
import { isSameTarget } from '../meals/mealTargets.js';
import { canWriteGeneratedPlan } from '../planning/planMutations.js';

const joinItemKeys = (items = []) => items.map(getItemKey).join('\n');

const isAccepted = ({ plan }, proposal) =>
  plan?.origin === 'ai' && joinItemKeys(plan.items) === joinItemKeys(proposal.items);

/**
 * Returns `{days, pendingProposals}`. A proposal is pending while it is not stored and its slot
 * can take it at `now`; its meal in `days` then holds it as `proposal`, and as a plan of that origin.
 */
export function previewAiPlan({ days, proposals, now, mealTimes }) {
  const pendingProposals = [];

  function previewMeal(meal) {
    const proposal = proposals.find((candidate) => isSameTarget(candidate, meal));
    const isWritable = canWriteGeneratedPlan(meal, { origin: 'ai', now, mealTimes });
    if (!proposal || !isWritable || isAccepted(meal, proposal)) return meal;
    pendingProposals.push(proposal);
    return {
      ...meal,
      status: 'planned',
      plan: { origin: 'proposal', items: proposal.items },
      proposal,
    };
  }

  const previewDays = days.map((dayMeals) =>
    Object.fromEntries(Object.values(dayMeals).map((meal) => [meal.slot, previewMeal(meal)])),
  );
  return { days: previewDays, pendingProposals };
}
