import { describeItems } from '@tsugimeshi/catalog';
import { useDayMeals } from '../../hooks/useDayMeals.js';
import { useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { MealTargetSelector } from '../meal/MealTargetSelector.js';

/** Chooses the `target` of a result, and names what that meal holds, so nothing is logged twice. */
export function ResultTargetSelector({ target, onChange }) {
  const { t, language } = useTranslation();
  const { loggedItems } = useDayMeals(target.date).dayMeals[target.slot];
  return (
    <>
      <MealTargetSelector target={target} maxDate={useToday()} onChange={onChange} />
      {loggedItems.length > 0 && (
        <AppText variant="caption" color="textSecondary" align="center" numberOfLines={2}>
          {t('aiResult.alreadyLogged', { names: describeItems(loggedItems, language) })}
        </AppText>
      )}
    </>
  );
}
