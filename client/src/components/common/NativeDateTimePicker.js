import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fromWallClock, toWallClock } from '@tsugimeshi/core';
import { Platform } from 'react-native';
import { useOverlay } from '../../hooks/useRuntime.js';
import { IosDateTimeSheet } from './IosDateTimeSheet.js';
import { Touchable } from './Touchable.js';

/** A date without a daylight-saving change in any zone, so that every time exists on it. */
const TIME_PICKER_DATE = '2024-01-10';

/**
 * The `DateTimePicker` service on a phone: pressing `children` opens the system's picker.
 * `mode` is `date` (values are YYYY-MM-DD, within `minDate` and `maxDate`) or `time` (HH:mm).
 * `label` is the accessible name and `valueText` the formatted value.
 */
export function NativeDateTimePicker(props) {
  const { mode, label, value, valueText, minDate, maxDate, onChange, style, children } = props;
  const { openSheet } = useOverlay();

  function handlePress() {
    const pickerProps = {
      mode,
      value: mode === 'date' ? fromWallClock(value) : fromWallClock(TIME_PICKER_DATE, value),
      minimumDate: minDate && fromWallClock(minDate, '00:00'),
      maximumDate: maxDate && fromWallClock(maxDate, '23:59'),
    };
    const onConfirm = (instant) => onChange(toWallClock(instant)[mode]);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerProps,
        onValueChange: (_, instant) => onConfirm(instant),
      });
    } else {
      openSheet(IosDateTimeSheet, { title: label, pickerProps, onConfirm });
    }
  }

  return (
    <Touchable aria-label={label} aria-valuetext={valueText} onPress={handlePress} style={style}>
      {children}
    </Touchable>
  );
}
