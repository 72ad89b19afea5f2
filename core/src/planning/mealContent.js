/**
 * Returns what a board shows for `meal`: `{kind, items, eventNote, origin, photoKey}`,
 * where `kind` is `eaten`, `planned`, `skipped` or `empty`. A date before `today` shows only its
 * logs; without `today`, an open plan counts on any date.
 */
export function getMealContent(meal, today = meal.date) {
  const { date, status, plan, logs, loggedItems, photoKeys } = meal;
  if (status === 'planned' && date >= today) {
    const { items = [], eventNote, origin } = plan;
    return { kind: 'planned', items, eventNote, origin };
  }
  if (logs.length > 0) return { kind: 'eaten', items: loggedItems, photoKey: photoKeys.at(-1) };
  return { kind: status === 'skipped' && date >= today ? 'skipped' : 'empty', items: [] };
}
