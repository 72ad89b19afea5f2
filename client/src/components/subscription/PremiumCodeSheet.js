import { MAX_NAME_LENGTH, sanitizeText } from '@tsugimeshi/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useValidators } from '../../hooks/useValidators.js';
import { Button } from '../common/Button.js';
import { FormTextField } from '../common/FormTextField.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { useSheetDiscardGuard } from '../overlay/useDiscardGuard.js';

/** Asks for a premium code. If `onRedeem(code)` rejects, the error stands beside the field. */
export function PremiumCodeSheet({ onRedeem, onClose }) {
  const { t, describeError } = useTranslation();
  const { validateLength } = useValidators();
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { code: '' } });
  useSheetDiscardGuard(formState.isDirty);

  const handleRedeem = handleSubmit(({ code }) =>
    onRedeem(sanitizeText(code)).then(onClose, (error) =>
      setError('code', { message: describeError(error) }),
    ),
  );

  return (
    <SheetLayout
      title={t('subscription.code.enter')}
      footer={
        <Button
          label={t('subscription.code.redeem')}
          isLoading={formState.isSubmitting}
          onPress={handleRedeem}
        />
      }
    >
      <FormTextField
        control={control}
        name="code"
        label={t('subscription.code.label')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        hint={t('subscription.code.hint')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        validate={(code) =>
          sanitizeText(code)
            ? validateLength(code, MAX_NAME_LENGTH)
            : t('subscription.code.required')
        }
        onSubmitEditing={handleRedeem}
      />
    </SheetLayout>
  );
}
