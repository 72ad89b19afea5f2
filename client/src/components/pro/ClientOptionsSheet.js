import { MAX_NAME_LENGTH, sanitizeText } from '@tsugimeshi/core';
import { useForm } from 'react-hook-form';
import { useLinkActions } from '../../hooks/useLinks.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useValidators } from '../../hooks/useValidators.js';
import { Button } from '../common/Button.js';
import { FormTextField } from '../common/FormTextField.js';
import { EndLinkSheet } from '../links/EndLinkSheet.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { useSheetDiscardGuard } from '../overlay/useDiscardGuard.js';

/** Edits the private label of `client`, or ends the link. */
export function ClientOptionsSheet({ client: { linkId, label }, name, subtitle, onClose }) {
  const { t, describeError } = useTranslation();
  const { openSheet } = useOverlay();
  const { updateLabel } = useLinkActions();
  const { validateLength } = useValidators();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { label: label ?? '' },
  });
  useSheetDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(async (values) => {
    try {
      await updateLabel(linkId, sanitizeText(values.label));
      onClose();
    } catch (error) {
      setError('label', { message: describeError(error) });
    }
  });

  return (
    <SheetLayout title={name} subtitle={subtitle}>
      <FormTextField
        control={control}
        name="label"
        label={t('pro.label')}
        hint={t('pro.labelHint')}
        enterKeyHint="done"
        validate={(text) => validateLength(text, MAX_NAME_LENGTH)}
        onSubmitEditing={handleSave}
      />
      <Button label={t('common.save')} isLoading={formState.isSubmitting} onPress={handleSave} />
      <Button
        variant="caution"
        label={t('links.end.action')}
        onPress={() => openSheet(EndLinkSheet, { linkId, name, message: t('pro.endMessage') })}
      />
    </SheetLayout>
  );
}
