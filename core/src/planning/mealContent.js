import { getItemsCategory } from '../meals/items.js';

/**
 * Returns the one thing that stands for `meal` on a board: `{kind, items, eventNote, origin}`,
 * where `kind` is `eaten`, `planned`, `skipped` or `empty`. A date before `today` shows only its
 * logs; without `today`, an open plan counts on any date.
 */
export function getMealContent({ date, status, plan, logs, loggedItems }, today = date) {
  const isMealLogged = loggedItems.length > 0 && getItemsCategory(loggedItems) === 'meal';
  if (status === 'planned' && date >= today && !isMealLogged) {
    const { items = [], eventNote, origin } = plan;
    return { kind: 'planned', items, eventNote, origin };
  }
  if (logs.length > 0) return { kind: 'eaten', items: loggedItems };
  return { kind: status === 'skipped' && date >= today ? 'skipped' : 'empty', items: [] };
}
