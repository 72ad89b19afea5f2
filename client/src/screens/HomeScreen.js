import { DAYS_PER_WEEK } from '@tsugimeshi/core';
import { AddSheet } from '../components/addSheet/AddSheet.js';
import { Button } from '../components/common/Button.js';
import { Screen } from '../components/common/Screen.js';
import { CelebrationBanner } from '../components/home/CelebrationBanner.js';
import { GuideHeader } from '../components/home/GuideHeader.js';
import { MealSwitcher } from '../components/home/MealSwitcher.js';
import { NextMealSection } from '../components/home/NextMealSection.js';
import { ScheduleCard } from '../components/home/ScheduleCard.js';
import { useMealsOfDays } from '../hooks/useDayMeals.js';
import { useDisplayedMeal } from '../hooks/useDisplayedMeal.js';
import { useOverlay, useToday } from '../hooks/useRuntime.js';
import { useTranslation } from '../hooks/useTranslation.js';

export function HomeScreen() {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const { days } = useMealsOfDays(useToday(), DAYS_PER_WEEK);
  const { meal, isTomorrowOffered, showMeal } = useDisplayedMeal(days);

  return (
    <Screen title={t('home.title')} isTab>
      <CelebrationBanner />
      <GuideHeader date={meal.date} slot={meal.slot} />
      <MealSwitcher meal={meal} isTomorrowOffered={isTomorrowOffered} onChange={showMeal} />
      <NextMealSection meal={meal} />
      <ScheduleCard days={days} displayedMeal={meal} />
      <Button
        variant="secondary"
        icon="add"
        label={t('addSheet.title')}
        onPress={() => openSheet(AddSheet)}
      />
    </Screen>
  );
}
