import { useServices } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from './AppText.js';
import { FieldFrame, useFieldStyles } from './FieldFrame.js';
import { Fill } from './Fill.js';
import { Icon } from './Icon.js';

/** A labelled date or time field. Takes `mode`, `value`, `onChange`, `minDate` and `maxDate`. */
export function DateTimeField({ label, error, hint, mode = 'date', value, ...pickerProps }) {
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useTranslation();
  const fieldStyles = useFieldStyles();
  const valueText = mode === 'date' ? formatDate(value, 'full') : formatTime(value);
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <DateTimePicker
        mode={mode}
        label={label}
        value={value}
        valueText={valueText}
        style={[fieldStyles.box, Boolean(error) && fieldStyles.invalidBox]}
        {...pickerProps}
      >
        <Fill>
          <AppText variant="input">{valueText}</AppText>
        </Fill>
        <Icon
          name={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          size={20}
          color="textSecondary"
        />
      </DateTimePicker>
    </FieldFrame>
  );
}
