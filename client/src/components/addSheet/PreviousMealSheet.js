import { describeItems } from '@tsugimeshi/catalog';
import { findPreviousMeal, SLOTS, sumKcal, USAGE_MONTH_COUNT } from '@tsugimeshi/core';
import { SLOT_APPEARANCES } from '../../constants/theme.js';
import { useLogAndClose } from '../../hooks/useLogAndClose.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconBadge } from '../common/IconBadge.js';
import { ListRow } from '../common/ListRow.js';
import { DishPicture } from '../dish/DishPicture.js';
import { SheetLayout } from '../overlay/SheetLayout.js';

const THUMBNAIL_SIZE_PX = 60;

/** "Same as last time": choosing a slot copies its most recent earlier log to `date`. */
export function PreviousMealSheet({ date }) {
  const { t, language, formatDay, formatKcal } = useTranslation();
  const today = useToday();
  const logAndClose = useLogAndClose();
  const { records: mealLogs } = useRecords('mealLog', { to: date, monthCount: USAGE_MONTH_COUNT });

  const describeMeal = (meal) =>
    `${describeItems(meal.items, language)}\n${formatDay(meal.date, today)} · ${formatKcal(sumKcal(meal.items))}`;

  return (
    <SheetLayout title={t('addSheet.same')} subtitle={formatDay(date, today)}>
      {SLOTS.map((slot) => {
        const meal = findPreviousMeal(mealLogs, { date, slot });
        return (
          <ListRow
            key={slot}
            leading={
              meal ? (
                <DishPicture items={meal.items} size={THUMBNAIL_SIZE_PX} />
              ) : (
                <IconBadge {...SLOT_APPEARANCES[slot]} size={THUMBNAIL_SIZE_PX} />
              )
            }
            title={t(`common.slot.${slot}`)}
            subtitle={meal ? describeMeal(meal) : t('addSheet.noPreviousMeal')}
            isDisabled={!meal}
            onPress={() => logAndClose({ date, slot }, { method: 'same', items: meal.items })}
          />
        );
      })}
    </SheetLayout>
  );
}
