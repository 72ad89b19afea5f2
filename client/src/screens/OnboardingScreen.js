import {
  areMealTimesOrdered,
  buildGoalMutations,
  createGoalValues,
  DEFAULT_MEAL_TIMES,
  parseGoalValues,
} from '@tsugimeshi/core';
import { useState } from 'react';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard.js';
import { Fill } from '../components/common/Fill.js';
import { ActivityField } from '../components/goal/ActivityField.js';
import { BodyFields } from '../components/goal/BodyFields.js';
import { GoalFields } from '../components/goal/GoalFields.js';
import { DisclaimerList } from '../components/onboarding/DisclaimerList.js';
import { GuideSummary } from '../components/onboarding/GuideSummary.js';
import { MealTimeStep } from '../components/onboarding/MealTimeStep.js';
import { OnboardingStep } from '../components/onboarding/OnboardingStep.js';
import { useCommit } from '../hooks/useCommit.js';
import { useToday } from '../hooks/useRuntime.js';

const STEPS = [
  { name: 'disclaimer', Content: DisclaimerList, buttonKey: 'onboarding.acknowledge' },
  { name: 'body', Content: BodyFields, validatedNames: ['sex', 'birthYear', 'height', 'weight'] },
  { name: 'activity', Content: ActivityField, validatedNames: ['activity'] },
  { name: 'goal', Content: GoalFields, validatedNames: ['targetWeight'] },
  {
    name: 'mealTimes',
    Content: MealTimeStep,
    canContinue: (values) => areMealTimesOrdered(values.mealTimes),
  },
  { name: 'guide', Content: GuideSummary, buttonKey: 'onboarding.finish' },
];
/** The closing step asks for nothing, so the progress bar does not count it. */
const INPUT_STEP_COUNT = STEPS.length - 1;

/** Collects a new dieter's profile. Saving it moves the app on to Home. */
export function OnboardingScreen() {
  const commit = useCommit();
  const today = useToday();
  const [{ stepIndex, values }, setDraft] = useState(() => ({
    stepIndex: 0,
    values: { ...createGoalValues(), mealTimes: DEFAULT_MEAL_TIMES, remindersOn: false },
  }));

  function handleContinue(newValues) {
    if (stepIndex < INPUT_STEP_COUNT) {
      return setDraft({ stepIndex: stepIndex + 1, values: newValues });
    }
    const { mealTimes, remindersOn } = newValues;
    const profile = {
      id: 'profile',
      hideWeight: false,
      mealTimes,
      remindersOn,
      loggingReminderOn: remindersOn,
    };
    const { fields } = parseGoalValues(newValues, { today });
    return commit(buildGoalMutations({ profile, fields, today }));
  }

  const handleBack = (newValues) => setDraft({ stepIndex: stepIndex - 1, values: newValues });

  return (
    <Fill>
      <OnboardingStep
        key={stepIndex}
        step={STEPS[stepIndex]}
        stepNumber={Math.min(stepIndex + 1, INPUT_STEP_COUNT)}
        stepCount={INPUT_STEP_COUNT}
        values={values}
        onContinue={handleContinue}
        onBack={stepIndex > 0 ? handleBack : undefined}
      />
      <DoubleTapGuard contentKey={stepIndex} />
    </Fill>
  );
}
