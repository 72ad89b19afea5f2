import { useNavigation } from '@react-navigation/native';
import { getMealContent } from '@tsugimeshi/core';
import { useState } from 'react';
import { useDayMeals } from '../../hooks/useDayMeals.js';
import { useMealActions } from '../../hooks/useMealActions.js';
import { useMealLabel } from '../../hooks/useMealLabel.js';
import { usePlanActions } from '../../hooks/usePlanActions.js';
import { useOverlay, useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { Grid } from '../common/Grid.js';
import { MealTargetSheet } from '../meal/MealTargetSheet.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { CopyDaySelector } from './CopyDaySelector.js';
import { EventSection } from './EventSection.js';
import { PlannedDishesSection } from './PlannedDishesSection.js';
import { SlotDishList } from './SlotDishList.js';

/**
 * Edits the plan at `target` (`{date, slot}`) of the board that starts at `startDate`. An eaten
 * meal can only be opened or copied.
 */
export function SlotEditorSheet({ target, startDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet, closeAllSheets } = useOverlay();
  const { planMeal, clearPlan, movePlan } = useMealActions();
  const { planEvent, copyToPlans } = usePlanActions();
  const today = useToday();
  const { dayMeals } = useDayMeals(target.date);
  const [copyDates, setCopyDates] = useState([]);
  const content = getMealContent(dayMeals[target.slot], today);
  const isEaten = content.kind === 'eaten';
  const isPlanned = content.kind === 'planned';

  async function closeIfSaved(saveResult) {
    const isSaved = await saveResult;
    if (isSaved) closeAllSheets();
    return isSaved;
  }

  function handleCopy() {
    const targets = copyDates.map((date) => ({ date, slot: target.slot }));
    return closeIfSaved(copyToPlans(content, targets));
  }

  const handleMove = () =>
    openSheet(MealTargetSheet, {
      title: t('meal.move'),
      confirmLabel: t('meal.moveHere'),
      initialTarget: target,
      minDate: today,
      isForPlan: true,
      onConfirm: (newTarget) => closeIfSaved(movePlan(target, newTarget)),
    });

  function handleOpenMeal() {
    closeAllSheets();
    navigation.navigate('MealDetail', target);
  }

  function renderFooter() {
    if (copyDates.length > 0 && (isPlanned || isEaten)) {
      return (
        <Button
          icon="copy-outline"
          label={t('ahead.copy', { count: copyDates.length })}
          onPress={handleCopy}
        />
      );
    }
    if (isEaten)
      return <Button variant="tonal" label={t('ahead.openMeal')} onPress={handleOpenMeal} />;
    return (
      isPlanned && (
        <Grid columnCount={2}>
          <Button
            variant="tonal"
            icon="swap-horizontal"
            label={t('ahead.move')}
            onPress={handleMove}
          />
          <Button
            variant="caution"
            icon="close"
            label={t('ahead.clear')}
            onPress={() => closeIfSaved(clearPlan(target))}
          />
        </Grid>
      )
    );
  }

  return (
    <SheetLayout title={useMealLabel(target)} footer={renderFooter()}>
      {isEaten ? (
        <SlotDishList items={content.items} />
      ) : (
        <>
          <PlannedDishesSection
            target={target}
            items={content.items}
            onPick={(items) => closeIfSaved(planMeal(target, { items }))}
          />
          <EventSection
            eventNote={content.eventNote}
            onChange={(eventNote) => closeIfSaved(planEvent(target, eventNote))}
          />
        </>
      )}
      {(isPlanned || isEaten) && (
        <CopyDaySelector
          source={target}
          startDate={startDate}
          selectedDates={copyDates}
          onChange={setCopyDates}
        />
      )}
    </SheetLayout>
  );
}
