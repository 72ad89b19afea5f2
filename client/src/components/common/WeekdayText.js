import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from './AppText.js';

/** The short weekday of `date`, sized to fit a row of seven cells. */
export function WeekdayText({ date, color = 'textSecondary', align }) {
  const { formatDate } = useTranslation();
  return (
    <AppText variant="tiny" color={color} align={align} maxFontSizeMultiplier={1.2}>
      {formatDate(date, 'weekday')}
    </AppText>
  );
}
