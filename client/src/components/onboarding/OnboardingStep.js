import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useGoalForm } from '../../hooks/useGoalForm.js';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { BlurCard } from '../common/BlurCard.js';
import { Button } from '../common/Button.js';
import { Screen } from '../common/Screen.js';
import { AccountActions } from './AccountActions.js';
import { StepHeader } from './StepHeader.js';

/**
 * One step of onboarding, as a form of its own that starts from `values`. `onContinue` and
 * `onBack` receive the edited values; the first step has no `onBack`.
 */
export function OnboardingStep({ step, stepNumber, stepCount, values, onContinue, onBack }) {
  const { name, Content, validatedNames = [], canContinue, buttonKey = 'common.continue' } = step;
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const form = useGoalForm({ defaultValues: values, validatedNames });
  const handleBack = onBack && (() => onBack(form.getValues()));
  useBackHandler(Boolean(onBack), handleBack);

  return (
    <Screen
      isCentered={isWide}
      header={<StepHeader stepNumber={stepNumber} stepCount={stepCount} onBack={handleBack} />}
      footer={
        <Button
          label={t(buttonKey)}
          isDisabled={canContinue?.(form.values) === false}
          onPress={form.handleSubmit(onContinue)}
        />
      }
    >
      <BlurCard>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {t(`onboarding.title.${name}`)}
          </AppText>
          <AppText color="textSecondary">{t(`onboarding.intro.${name}`)}</AppText>
        </View>
        <Content form={form} />
      </BlurCard>
      {!onBack && <AccountActions />}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs } });
