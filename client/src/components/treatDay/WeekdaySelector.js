import { DAYS_PER_WEEK, getWeekday, listDates } from '@tsugimeshi/core';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Chip } from '../common/Chip.js';
import { Row } from '../common/Row.js';

const REFERENCE_MONDAY = '2001-01-01';

/** Chooses a weekday: 0 for Sunday to 6 for Saturday. `label` names the group. */
export function WeekdaySelector({ label, value, onChange }) {
  const { formatDate } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={label} isWrapping>
      {listDates(REFERENCE_MONDAY, DAYS_PER_WEEK).map((date) => (
        <Chip
          key={date}
          label={formatDate(date, 'weekday')}
          aria-label={formatDate(date, 'weekdayLong')}
          isSelected={getWeekday(date) === value}
          onPress={() => onChange(getWeekday(date))}
        />
      ))}
    </Row>
  );
}
