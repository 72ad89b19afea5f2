import { hasLoggedMainMeal } from '@tsugimeshi/core';
import { useState } from 'react';
import { useDayMeals } from '../../hooks/useDayMeals.js';
import { Button } from '../common/Button.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { MealTargetSelector } from './MealTargetSelector.js';
import { PlanTargetNotice } from './PlanTargetNotice.js';

/**
 * Asks for a date and slot. It closes once `onConfirm({date, slot})` resolves to true. With
 * `isForPlan`, it names the plan that the slot holds and refuses a slot that is eaten.
 */
export function MealTargetSheet(props) {
  const { title, subtitle, confirmLabel, initialTarget, minDate, maxDate, isForPlan } = props;
  const [target, setTarget] = useState(initialTarget);
  const targetMeal = useDayMeals(target.date).dayMeals[target.slot];
  const isDisabled = isForPlan && hasLoggedMainMeal(targetMeal);

  async function handleConfirm() {
    if (await props.onConfirm(target)) props.onClose();
  }

  return (
    <SheetLayout
      title={title}
      subtitle={subtitle}
      footer={<Button label={confirmLabel} isDisabled={isDisabled} onPress={handleConfirm} />}
    >
      <MealTargetSelector
        target={target}
        minDate={minDate}
        maxDate={maxDate}
        onChange={setTarget}
      />
      {isForPlan && <PlanTargetNotice meal={targetMeal} />}
    </SheetLayout>
  );
}
