import { isValidEmail, normalizeEmail } from '@tsugimeshi/core';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useTextForm } from '../../hooks/useTextForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { FormTextField } from '../common/FormTextField.js';

/** Asks for the email address and mails a code to it, then calls `onSent(email)`. */
export function EmailForm({ initialEmail, onSent }) {
  const { t, language } = useTranslation();
  const { session } = useRuntime();
  const { fieldProps, submitForm, isSubmitting } = useTextForm({
    initialText: initialEmail,
    async onSubmit(email) {
      await session.requestSignInCode({ email, language });
      onSent(normalizeEmail(email));
    },
  });

  return (
    <>
      <FormTextField
        {...fieldProps}
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        validate={(text) => (isValidEmail(text) ? undefined : t('errors.code.invalid_email'))}
        onSubmitEditing={submitForm}
      />
      <Button label={t('auth.sendCode')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
