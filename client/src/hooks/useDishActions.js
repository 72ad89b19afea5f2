import { addStandardDishes, createDish, deleteDish, updateDish } from '@tsugimeshi/core';
import { useCommit } from './useCommit.js';
import { useDiary } from './useSession.js';
import { useTranslation } from './useTranslation.js';

/** Returns the actions of My Menu. Each offers Undo and resolves to whether it was saved. */
export function useDishActions() {
  const { replica } = useDiary();
  const commit = useCommit();
  const { t } = useTranslation();

  return {
    createDish: (fields) =>
      commit((context) => createDish(fields, context), t('myMenu.toast.added')),
    updateDish: (dish, fields) => commit(updateDish(dish, fields), t('myMenu.toast.updated')),
    deleteDish: (dish) => commit(deleteDish(dish), t('myMenu.toast.deleted')),
    addStandardDishes: (standardDishes, slot) =>
      commit(async () => {
        const storedDishes = await replica.loadRecords('dish');
        return addStandardDishes({ standardDishes, slot, storedDishes });
      }, t('myMenu.toast.added')),
  };
}
