import { roundTo } from '@tsugimeshi/core';
import { OTHER_AISLE } from '../../store/shoppingSections.js';

const GRAMS_PER_KG = 1000;

/** Formats `amount` of `entry`: servings for a dish without a recipe, otherwise g or kg. */
export function formatAmount(entry, amount, t) {
  if (entry.aisle === OTHER_AISLE) return t('shoppingList.servings', { amount });
  return amount < GRAMS_PER_KG
    ? t('shoppingList.grams', { amount: Math.ceil(amount) })
    : t('shoppingList.kilograms', { amount: roundTo(amount / GRAMS_PER_KG, 2) });
}

/** Returns `sections` as plain text. An unchecked line holds the amount that is still to buy. */
export function formatShoppingList(sections, t) {
  const formatEntry = (entry) => {
    const amountText = formatAmount(entry, entry.missingAmount || entry.amount, t);
    return `${entry.missingAmount > 0 ? '☐' : '☑'} ${entry.name} ${amountText}`;
  };
  const formatSection = ({ aisle, entries }) =>
    [t(`shoppingList.aisle.${aisle}`), ...entries.map(formatEntry)].join('\n');
  return [t('navigation.shoppingList'), ...sections.map(formatSection)].join('\n\n');
}
