import { isValidSignInCode } from '@tsugimeshi/core';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useTextForm } from '../../hooks/useTextForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { FormTextField } from '../common/FormTextField.js';
import { Row } from '../common/Row.js';

/** Asks for the code that was mailed to `email`, and signs in with it. */
export function CodeForm({ email, onChangeEmail }) {
  const { t, language } = useTranslation();
  const { session, overlay } = useRuntime();
  const { fieldProps, submitForm, resetForm, showError, isSubmitting } = useTextForm({
    onSubmit: (code) => session.signIn({ email, code }),
  });

  async function handleResend() {
    try {
      await session.requestSignInCode({ email, language });
      resetForm();
      overlay.showToast(t('auth.codeResent'));
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <AppText color="textOnBackground">{t('auth.codeSent', { email })}</AppText>
      <FormTextField
        {...fieldProps}
        label={t('auth.code')}
        icon="key-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        validate={(text) => (isValidSignInCode(text) ? undefined : t('auth.codeFormat'))}
        onSubmitEditing={submitForm}
      />
      <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submitForm} />
      <Row gap="xs" isWrapping style={styles.links}>
        <Button variant="plain" isCompact label={t('auth.resend')} onPress={handleResend} />
        <Button variant="plain" isCompact label={t('auth.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
