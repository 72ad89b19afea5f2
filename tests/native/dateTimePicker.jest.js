import { act, fireEvent, screen } from '@testing-library/react-native';
import { DateTimeField } from '@tsugimeshi/client/src/components/common/DateTimeField.js';
import { NativeModules, Platform } from 'react-native';
import { pressElement } from './support/pressElement.js';
import { renderWithProviders } from './support/renderApp.js';

jest.useFakeTimers();

const toNativeResult = (instant) => ({
  timestamp: instant.getTime(),
  utcOffset: -instant.getTimezoneOffset(),
});

async function openAndroidPicker(field, mode) {
  const { open } = mode === 'date' ? NativeModules.RNCDatePicker : NativeModules.RNCTimePicker;
  let closeDialog;
  open.mockReturnValueOnce(new Promise((resolve) => (closeDialog = resolve)));
  fireEvent.press(field);
  const [{ value, minimumDate, maximumDate, is24Hour }] = open.mock.lastCall;
  return {
    options: { value, minimumDate, maximumDate, is24Hour },
    pickInstant: (instant) =>
      act(async () => closeDialog({ action: `${mode}SetAction`, ...toNativeResult(instant) })),
  };
}

async function openIosPicker(field, mode) {
  fireEvent.press(field);
  const doneButton = await screen.findByText('Done');
  const nativeView = screen.UNSAFE_getByType('RNDateTimePicker');
  expect(nativeView.props.mode).toBe(mode);
  const { date: value, minimumDate, maximumDate } = nativeView.props;
  return {
    options: { value, minimumDate, maximumDate },
    async pickInstant(instant) {
      fireEvent(nativeView, 'change', { nativeEvent: toNativeResult(instant) });
      await pressElement(doneButton);
    },
  };
}

/** Opens the system's picker from a field. Resolves to its `options` and `pickInstant(instant)`. */
async function openPicker(props) {
  renderWithProviders(<DateTimeField label="When" {...props} />);
  const field = await screen.findByRole('button', { name: 'When' });
  return Platform.select({ ios: openIosPicker, android: openAndroidPicker })(field, props.mode);
}

test.each([
  ['12:30 AM', '00:30', 0],
  ['12:30 PM', '12:30', 12],
])('%s is stored as %s', async (label, expectedTime, hour) => {
  const onChange = jest.fn();
  const { options, pickInstant } = await openPicker({ mode: 'time', value: '07:00', onChange });
  expect(options).toEqual({ value: new Date(2024, 0, 10, 7, 0).getTime() });

  await pickInstant(new Date(2024, 0, 10, hour, 30));
  expect(onChange.mock.calls).toEqual([[expectedTime]]);

  renderWithProviders(<DateTimeField label="When" mode="time" value={expectedTime} />);
  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('the date picker includes both bounds and keeps a date picked just before midnight', async () => {
  const onChange = jest.fn();
  const bounds = { minDate: '2027-01-01', maxDate: '2027-01-31' };
  const { options, pickInstant } = await openPicker({
    mode: 'date',
    value: '2027-01-07',
    ...bounds,
    onChange,
  });
  expect(options).toEqual({
    value: new Date(2027, 0, 7, 12, 0).getTime(),
    minimumDate: new Date(2027, 0, 1, 0, 0).getTime(),
    maximumDate: new Date(2027, 0, 31, 23, 59).getTime(),
  });

  await pickInstant(new Date(2027, 0, 31, 23, 59));
  expect(onChange.mock.calls).toEqual([['2027-01-31']]);
});
