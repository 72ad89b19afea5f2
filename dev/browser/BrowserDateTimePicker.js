import { DATE_RANGE } from '@tsugimeshi/core';
import { useState } from 'react';
import { View } from 'react-native';

const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** Stands in for `NativeDateTimePicker`: a transparent date or time input covers `children`. */
export function BrowserDateTimePicker(props) {
  const { mode, label, value, minDate, maxDate, onChange, style, children } = props;
  // Typing passes through incomplete values, which the app never receives.
  const [incompleteValue, setIncompleteValue] = useState(null);
  const bounds = mode === 'date' && {
    min: minDate ?? DATE_RANGE.min,
    max: maxDate ?? DATE_RANGE.max,
  };

  function handleChange({ target }) {
    setIncompleteValue(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <View style={style}>
      {children}
      <input
        type={mode}
        aria-label={label}
        required
        value={incompleteValue ?? value}
        onChange={handleChange}
        onClick={({ target }) => target.showPicker()}
        onBlur={() => setIncompleteValue(null)}
        style={INPUT_STYLE}
        {...bounds}
      />
    </View>
  );
}
