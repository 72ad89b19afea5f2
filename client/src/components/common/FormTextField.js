import { useController } from 'react-hook-form';
import { TextField } from './TextField.js';

/**
 * A `TextField` bound to the field `name` of a react-hook-form `control`.
 * `validate(text, formValues)` returns the error message, or undefined if the text is valid.
 */
export function FormTextField({ control, name, validate, onChangeText, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name, rules: { validate } });

  function handleChangeText(text) {
    field.onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
      {...fieldProps}
    />
  );
}
