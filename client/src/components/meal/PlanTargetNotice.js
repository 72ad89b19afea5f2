import { describeItems } from '@tsugimeshi/catalog';
import { hasLoggedMainMeal } from '@tsugimeshi/core';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Notice } from '../common/Notice.js';

/**
 * Says what `meal` holds before a plan is put there. It always shows a line, so that the sheet keeps
 * its height while the user steps through dates.
 */
export function PlanTargetNotice({ meal }) {
  const { t, language } = useTranslation();
  const lineCount = useIsLargeText() ? 3 : 1;
  if (hasLoggedMainMeal(meal)) return <Notice message={t('meal.target.eaten')} />;
  if (meal.status !== 'planned') {
    return <Notice icon="checkmark-circle" accent="primary" message={t('meal.target.empty')} />;
  }
  const name = describeItems(meal.plan.items ?? [], language) || meal.plan.eventNote;
  return (
    <Notice
      icon="calendar"
      numberOfLines={lineCount}
      message={t('meal.target.planned', { name })}
    />
  );
}
