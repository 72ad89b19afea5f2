import { getPurchaseAmount } from '@tsugimeshi/catalog';
import { OTHER_AISLE } from '../../store/shoppingSections.js';

/** Formats `amount` of `entry`: servings for a dish without a recipe, otherwise pieces, g or kg. */
export function formatEntryAmount(entry, amount, t) {
  const purchase =
    entry.aisle === OTHER_AISLE ? { amount, unit: 'pieces' } : getPurchaseAmount(entry.id, amount);
  return t(`shoppingList.unit.${purchase.unit}`, { amount: purchase.amount });
}

/** Returns `sections` as plain text. An unchecked line holds the amount that is still to buy. */
export function formatShoppingList(sections, t) {
  const formatEntry = (entry) => {
    const amountText = formatEntryAmount(entry, entry.missingAmount || entry.amount, t);
    return `${entry.missingAmount > 0 ? '☐' : '☑'} ${entry.name} ${amountText}`;
  };
  const formatSection = ({ aisle, entries }) =>
    [t(`shoppingList.aisle.${aisle}`), ...entries.map(formatEntry)].join('\n');
  return [t('navigation.shoppingList'), ...sections.map(formatSection)].join('\n\n');
}
