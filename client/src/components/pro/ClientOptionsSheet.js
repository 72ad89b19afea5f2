import { MAX_NAME_LENGTH, sanitizeText } from '@tsugimeshi/core';
import { useLinkActions } from '../../hooks/useLinks.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTextForm } from '../../hooks/useTextForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useValidators } from '../../hooks/useValidators.js';
import { Button } from '../common/Button.js';
import { FormTextField } from '../common/FormTextField.js';
import { EndLinkSheet } from '../links/EndLinkSheet.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { useSheetDiscardGuard } from '../overlay/useDiscardGuard.js';

/** Edits the private label of `client`, or ends the link. */
export function ClientOptionsSheet({ client: { linkId, label }, name, subtitle, onClose }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const { updateLabel } = useLinkActions();
  const { validateLength } = useValidators();
  const { fieldProps, submitForm, isDirty, isSubmitting } = useTextForm({
    initialText: label,
    onSubmit: (text) => updateLabel(linkId, sanitizeText(text)).then(onClose),
  });
  useSheetDiscardGuard(isDirty);

  return (
    <SheetLayout title={name} subtitle={subtitle}>
      <FormTextField
        {...fieldProps}
        label={t('pro.label')}
        hint={t('pro.labelHint')}
        enterKeyHint="done"
        validate={(text) => validateLength(text, MAX_NAME_LENGTH)}
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />
      <Button
        variant="caution"
        label={t('links.end.action')}
        onPress={() => openSheet(EndLinkSheet, { linkId, name, message: t('pro.endMessage') })}
      />
    </SheetLayout>
  );
}
