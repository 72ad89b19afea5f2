import { DAYS_PER_WEEK, getMealContent } from '@tsugimeshi/core';
import { BoardLegend } from '../components/ahead/BoardLegend.js';
import { PlanningLinks } from '../components/ahead/PlanningLinks.js';
import { PlanToolbar } from '../components/ahead/PlanToolbar.js';
import { SlotEditorSheet } from '../components/ahead/SlotEditorSheet.js';
import { WeekBoard } from '../components/ahead/WeekBoard.js';
import { LoadingState } from '../components/common/LoadingState.js';
import { Screen } from '../components/common/Screen.js';
import { WeekStepper } from '../components/common/WeekStepper.js';
import { useMealsOfDays } from '../hooks/useDayMeals.js';
import { useOverlay, useToday } from '../hooks/useRuntime.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { useWeekStart } from '../hooks/useWeekStart.js';

/** The board of seven days. Route param: `date`, its first day. */
export function AheadScreen({ navigation }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const today = useToday();
  const [startDate, setStartDate] = useWeekStart();
  const { days, isLoading } = useMealsOfDays(startDate, DAYS_PER_WEEK);
  const isWeekPast = days.at(-1).dinner.date < today;

  function handlePressMeal(meal) {
    const target = { date: meal.date, slot: meal.slot };
    const { kind, items } = getMealContent(meal, today);
    const isPlannable = kind !== 'eaten' && meal.date >= today;
    if (isPlannable || items.length > 0) openSheet(SlotEditorSheet, { target, startDate });
    else navigation.navigate('MealDetail', target);
  }

  return (
    <Screen title={t('navigation.ahead')} isTab>
      <WeekStepper startDate={startDate} today={today} onChange={setStartDate} />
      {!isWeekPast && <PlanToolbar startDate={startDate} />}
      {isLoading ? (
        <LoadingState />
      ) : (
        <WeekBoard days={days} today={today} onPressMeal={handlePressMeal} />
      )}
      <BoardLegend />
      <PlanningLinks shoppingDate={isWeekPast ? today : startDate} />
    </Screen>
  );
}
