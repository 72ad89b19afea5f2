import { isValidEmail, normalizeEmail } from '@tsugimeshi/core';
import { useForm } from 'react-hook-form';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { FormTextField } from '../common/FormTextField.js';

/** Asks for the email address and mails a code to it, then calls `onSent(email)`. */
export function EmailForm({ initialEmail, onSent }) {
  const { t, language, describeError } = useTranslation();
  const { session } = useRuntime();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { email: initialEmail },
  });

  const handleSend = handleSubmit(async ({ email }) => {
    try {
      await session.requestSignInCode({ email, language });
      onSent(normalizeEmail(email));
    } catch (error) {
      setError('email', { message: describeError(error) });
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        validate={(text) => (isValidEmail(text) ? undefined : t('errors.code.invalid_email'))}
        onSubmitEditing={handleSend}
      />
      <Button label={t('auth.sendCode')} isLoading={formState.isSubmitting} onPress={handleSend} />
    </>
  );
}
