import { useForm } from 'react-hook-form';
import { useTranslation } from './useTranslation.js';

/**
 * Returns `{fieldProps, submitForm, resetForm, showError, isDirty, isSubmitting}` for a form of one
 * text field. `fieldProps` bind its `FormTextField`. If `onSubmit(text)` rejects, the field shows
 * the error.
 */
export function useTextForm({ initialText, onSubmit }) {
  const { describeError } = useTranslation();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { text: initialText ?? '' },
  });
  const showError = (error) => setError('text', { message: describeError(error) });

  const submitForm = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text);
    } catch (error) {
      showError(error);
    }
  });

  return {
    fieldProps: { control, name: 'text' },
    submitForm,
    resetForm: () => reset(),
    showError,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
  };
}
