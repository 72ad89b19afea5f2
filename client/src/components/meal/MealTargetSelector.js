import { View } from 'react-native';
import { DateStepper } from '../common/DateStepper.js';
import { SlotSelector } from './SlotSelector.js';

/** Chooses a `target`: `{date, slot}`, with the date between `minDate` and `maxDate`. */
export function MealTargetSelector({ target: { date, slot }, minDate, maxDate, onChange }) {
  return (
    <View>
      <DateStepper
        value={date}
        minDate={minDate}
        maxDate={maxDate}
        onChange={(newDate) => onChange({ date: newDate, slot })}
      />
      <SlotSelector value={slot} onChange={(newSlot) => onChange({ date, slot: newSlot })} />
    </View>
  );
}
