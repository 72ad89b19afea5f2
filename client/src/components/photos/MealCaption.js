import { describeItems } from '@tsugimeshi/catalog';
import { useDayMeals } from '../../hooks/useDayMeals.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';

/** The dish names logged in `slot` of `date`, for the photo viewer's dark background. */
export function MealCaption({ date, slot }) {
  const { language } = useTranslation();
  const { loggedItems } = useDayMeals(date).dayMeals[slot];
  if (loggedItems.length === 0) return null;
  return (
    <AppText color="onMedia" align="center" numberOfLines={2}>
      {describeItems(loggedItems, language)}
    </AppText>
  );
}
