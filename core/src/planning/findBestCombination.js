/**
 * Selects one option from each of `optionLists` by branch and bound, minimizing the options'
 * `searchCost` plus `getKcalCost(totalKcal)`.
 * @param {{kcal: number, searchCost: number}[][]} optionLists Each non-empty, cheapest first.
 * @param {(totalKcal: number) => number} getKcalCost Must not be negative.
 * @returns {object[]} The selected options, in the order of `optionLists`.
 */
export function findBestCombination(optionLists, getKcalCost) {
  const selectedOptions = [];
  let best = { cost: Infinity, options: [] };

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
      searchFrom(listIndex + 1, cost, partialKcal + option.kcal);
    }
  }

  searchFrom(0, 0, 0);
  return best.options;
}
