// A `dish` argument is an element of `buildSlotDishes`: stored, or derived from the logs.
import { SLOTS } from '../constants.js';
import { getDishKey } from '../meals/items.js';
import { getFrequentDishId, MIN_FREQUENT_USE_COUNT } from '../meals/slotDishes.js';
import { deleteRecord, putRecord } from '../records/changes.js';
import { deriveUuid } from '../records/recordIds.js';

/** Usage is derived from the logs, so it is never stored. */
const putDish = ({ useCount, lastUsedAt, ...dish }) => putRecord('dish', dish);

const putHiddenDish = (id, { name, kcal }) =>
  putDish({ id, name, kcal, slots: [], source: 'frequent', isHidden: true });

/** Keeps the logs of `dish` from deriving it again in `slots`. */
const hideDerivedDishes = (dish, slots) =>
  slots
    .map((slot) => getFrequentDishId(slot, getDishKey(dish)))
    .filter((id) => id !== dish.id && dish.useCount >= MIN_FREQUENT_USE_COUNT)
    .map((id) => putHiddenDish(id, dish));

/** Returns the mutations that create an own dish: `{name, kcal, slots, items, category, photoKey}`. */
export const createDish = (fields, { createUuid }) => [
  putDish({ ...fields, id: createUuid(), source: 'user' }),
];

/** Returns the mutations that replace `fields` of `dish`. A frequent dish keeps its derived id. */
export function updateDish(dish, fields) {
  const updatedDish = { ...dish, ...fields };
  if (updatedDish.name !== dish.name) updatedDish.hasCustomName = true;
  const isSameFood = getDishKey(updatedDish) === getDishKey(dish);
  const removedSlots = dish.slots.filter(
    (slot) => !isSameFood || !updatedDish.slots.includes(slot),
  );
  return [...hideDerivedDishes(dish, removedSlots), putDish(updatedDish)];
}

/** Returns the mutations that take `dish` out of every slot. Logs and plans keep their snapshots. */
export const deleteDish = (dish) => [
  ...hideDerivedDishes(dish, dish.slots),
  dish.source === 'frequent' ? putHiddenDish(dish.id, dish) : deleteRecord('dish', dish.id),
];

/**
 * Returns the mutations that add the catalog's `standardDishes` to `slot`. A dish that is among
 * `storedDishes` already gains the slot and keeps its edits.
 */
export const addStandardDishes = ({ standardDishes, slot, storedDishes }) =>
  standardDishes.map(({ id: standardId, name, kcal, items, category }) => {
    const id = deriveUuid(`standard:${standardId}`);
    const storedDish = storedDishes.find((dish) => dish.id === id);
    const slots = SLOTS.filter((other) => other === slot || storedDish?.slots.includes(other));
    return putDish({ id, name, kcal, items, category, source: 'standard', ...storedDish, slots });
  });
