import { addDays, createItemsFromDish, isLastNightOffered } from '@tsugimeshi/core';
import { useDeferredValue, useState } from 'react';
import { useCurrentTarget } from '../../hooks/useCurrentTarget.js';
import { useSlotDishes } from '../../hooks/useDishes.js';
import { useLogAndClose } from '../../hooks/useLogAndClose.js';
import { useNow } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Chip } from '../common/Chip.js';
import { Row } from '../common/Row.js';
import { DishStrip } from '../dish/DishStrip.js';
import { MealTargetSelector } from '../meal/MealTargetSelector.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { LogMethodGrid } from './LogMethodGrid.js';

const MAX_USUAL_DISH_COUNT = 10;
/** The tiles that a phone shows without scrolling. The others render after the first frame. */
const INITIAL_USUAL_DISH_COUNT = 4;

/** "Add what I ate": logs to `initialTarget` (`{date, slot}`), by default the current slot. */
export function AddSheet({ initialTarget }) {
  const { t } = useTranslation();
  const now = useNow();
  const currentTarget = useCurrentTarget();
  const [target, setTarget] = useState(initialTarget ?? currentTarget);
  const usualDishCount = useDeferredValue(MAX_USUAL_DISH_COUNT, INITIAL_USUAL_DISH_COUNT);
  const usualDishes = useSlotDishes()[target.slot].slice(0, usualDishCount);
  const logAndClose = useLogAndClose();

  const lastNight = { date: addDays(now.date, -1), slot: 'dinner' };
  const isLastNight = target.date === lastNight.date && target.slot === lastNight.slot;

  return (
    <SheetLayout title={t('addSheet.title')}>
      <MealTargetSelector target={target} maxDate={now.date} onChange={setTarget} />
      {isLastNightOffered(now.time) && (
        <Row>
          <Chip
            role="checkbox"
            icon="moon-outline"
            label={t('addSheet.lastNight')}
            isSelected={isLastNight}
            onPress={() => setTarget(isLastNight ? currentTarget : lastNight)}
          />
        </Row>
      )}
      {usualDishes.length > 0 && (
        <DishStrip
          key={target.slot}
          title={t('addSheet.usualMeals')}
          dishes={usualDishes}
          onSelect={(dish) =>
            logAndClose(target, { method: 'pick', items: createItemsFromDish(dish) })
          }
        />
      )}
      <LogMethodGrid target={target} />
    </SheetLayout>
  );
}
