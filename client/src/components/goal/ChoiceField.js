import { useController } from 'react-hook-form';
import { FieldFrame } from '../common/FieldFrame.js';

/** Binds `Control`, an `OptionList` or a `ChipGroup`, to the form field `name`. */
export function ChoiceField({ Control, control, name, label, isLabelHidden, options }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={!isLabelHidden && label} error={fieldState.error?.message}>
      <Control label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
