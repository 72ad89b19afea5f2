import { sanitizeText } from '@tsugimeshi/core';
import { useTextForm } from '../../hooks/useTextForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { FormTextField } from '../common/FormTextField.js';
import { SheetLayout } from './SheetLayout.js';
import { useSheetDiscardGuard } from './useDiscardGuard.js';

/**
 * The content of a sheet that asks for one text. `onSubmit` receives it sanitized; see
 * `useTextForm`. `children` follow the field, and the other props are those of `FormTextField`.
 */
export function TextSheetLayout({
  title,
  submitLabel,
  initialText,
  isSubmitDisabled,
  onSubmit,
  children,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { fieldProps, submitForm, isDirty, isSubmitting } = useTextForm({
    initialText,
    onSubmit: (text) => onSubmit(sanitizeText(text)),
  });
  useSheetDiscardGuard(isDirty);

  const footer = (
    <Button
      label={submitLabel ?? t('common.save')}
      isLoading={isSubmitting}
      isDisabled={isSubmitDisabled}
      onPress={submitForm}
    />
  );

  return (
    <SheetLayout title={title} footer={footer}>
      <FormTextField
        {...fieldProps}
        autoFocus
        onSubmitEditing={inputProps.multiline ? undefined : submitForm}
        {...inputProps}
      />
      {children}
    </SheetLayout>
  );
}
