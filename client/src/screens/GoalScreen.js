import { buildGoalMutations, calculateDailyGuide, createGoalValues } from '@tsugimeshi/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText.js';
import { Button } from '../components/common/Button.js';
import { Card } from '../components/common/Card.js';
import { Screen } from '../components/common/Screen.js';
import { ActivityField } from '../components/goal/ActivityField.js';
import { BodyFields } from '../components/goal/BodyFields.js';
import { GoalFields } from '../components/goal/GoalFields.js';
import { WeightField } from '../components/goal/WeightField.js';
import { useScreenDiscardGuard } from '../components/overlay/useDiscardGuard.js';
import { SPACING } from '../constants/theme.js';
import { useCommit } from '../hooks/useCommit.js';
import { useDailyGuide } from '../hooks/useDailyGuide.js';
import { useGoalForm } from '../hooks/useGoalForm.js';
import { useProfile } from '../hooks/useRecords.js';
import { useToday } from '../hooks/useRuntime.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { useWeightOnDate } from '../hooks/useWeightOnDate.js';

/** Edits the goal, body and activity level with the fields and checks of onboarding. */
export function GoalScreen() {
  const { t, formatKcal } = useTranslation();
  const commit = useCommit();
  const today = useToday();
  const profile = useProfile();
  const weightKg = useWeightOnDate(today);
  const { exerciseKcal } = useDailyGuide(today);
  const [saved] = useState({ ...profile, weightKg });
  const form = useGoalForm({ defaultValues: createGoalValues(saved), saved });
  const leaveScreen = useScreenDiscardGuard(form.formState.isDirty);
  const { fields, errors } = form.parsed;
  const isValid = Object.keys(errors).length === 0;
  const guideInputs = { profile: fields, weightKg: fields.weightKg, exerciseKcal, date: today };

  const handleSave = form.handleSubmit(async () => {
    const previousWeightKg = saved.weightKg;
    const mutations = buildGoalMutations({ profile, fields, previousWeightKg, today });
    if (await commit(mutations, t('goal.saved'))) leaveScreen();
  });

  const footer = (
    <>
      <AppText variant="captionStrong" color="textSecondary" align="center">
        {t('goal.guidePreview', {
          kcal: isValid ? formatKcal(calculateDailyGuide(guideInputs)) : '–',
        })}
      </AppText>
      <Button label={t('common.save')} onPress={handleSave} />
    </>
  );

  return (
    <Screen title={t('goal.title')} footer={footer}>
      <Card title={t('goal.goal')} style={styles.card}>
        <GoalFields form={form} />
      </Card>
      <Card title={t('goal.body')} style={styles.card}>
        <BodyFields form={form} />
        <WeightField
          control={form.control}
          name="startWeight"
          label={t('goal.startWeight')}
          hint={t('goal.startWeightHint')}
          units={form.values.units}
          isMasked={form.isMasked('startWeight')}
        />
      </Card>
      <Card title={t('goal.activity')} style={styles.card}>
        <ActivityField form={form} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
