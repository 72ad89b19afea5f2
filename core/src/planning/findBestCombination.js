import { getReuseCost } from './planCosts.js';

/**
 * Selects one option from each of `optionLists` by branch and bound, minimizing the options'
 * `searchCost`, the cost of selecting one dish twice, and `getKcalCost(totalKcal)`.
 * @param {object[][]} optionLists Non-empty lists of `{key, dayIndex, slot, kcal, searchCost}`,
 *   cheapest first.
 * @param {(totalKcal: number) => number} getKcalCost Must not be negative.
 * @returns {object[]} The selected options, in the order of `optionLists`.
 */
export function findBestCombination(optionLists, getKcalCost) {
  const selectedOptions = [];
  let best = { cost: Infinity, options: [] };

  function getDuplicateCost(listIndex) {
    const option = selectedOptions[listIndex];
    let cost = 0;
    for (let index = 0; index < listIndex; index += 1) {
      const other = selectedOptions[index];
      if (other.key === option.key) cost += getReuseCost(other, option);
    }
    return cost;
  }

  function searchFrom(listIndex, partialCost, partialKcal) {
    if (listIndex === optionLists.length) {
      const cost = partialCost + getKcalCost(partialKcal);
      if (cost < best.cost) best = { cost, options: [...selectedOptions] };
      return;
    }
    const options = optionLists[listIndex];
    for (const option of options) {
      // Relative to the list's cheapest option, so that a partial cost is a lower bound.
      const cost = partialCost + option.searchCost - options[0].searchCost;
      if (cost >= best.cost) return;
      selectedOptions[listIndex] = option;
      searchFrom(listIndex + 1, cost + getDuplicateCost(listIndex), partialKcal + option.kcal);
    }
  }

  searchFrom(0, 0, 0);
  return best.options;
}
