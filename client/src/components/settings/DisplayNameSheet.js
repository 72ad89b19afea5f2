import { sanitizeText } from '@tsugimeshi/core';
import { useForm } from 'react-hook-form';
import { useIsOnline, useRuntime } from '../../hooks/useRuntime.js';
import { useUser } from '../../hooks/useSession.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useValidators } from '../../hooks/useValidators.js';
import { Button } from '../common/Button.js';
import { FormTextField } from '../common/FormTextField.js';
import { Notice } from '../common/Notice.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { useSheetDiscardGuard } from '../overlay/useDiscardGuard.js';

/** Changes the account's display name, which the server holds. */
export function DisplayNameSheet({ onClose }) {
  const { t, describeError } = useTranslation();
  const { session } = useRuntime();
  const { validateName } = useValidators();
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { displayName: useUser().displayName },
  });
  useSheetDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(async ({ displayName }) => {
    try {
      await session.updateAccount({ displayName: sanitizeText(displayName) });
      onClose();
    } catch (error) {
      setError('displayName', { message: describeError(error) });
    }
  });

  return (
    <SheetLayout
      title={t('settings.name.title')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting}
          isDisabled={!isOnline}
          onPress={handleSave}
        />
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.setup.name')}
        hint={t('auth.setup.nameHint')}
        autoComplete="name"
        autoFocus
        enterKeyHint="done"
        validate={validateName}
        onSubmitEditing={handleSave}
      />
      {!isOnline && (
        <Notice accent="blue" icon="cloud-offline-outline" message={t('settings.name.offline')} />
      )}
    </SheetLayout>
  );
}
