import { isValidSignInCode } from '@tsugimeshi/core';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { FormTextField } from '../common/FormTextField.js';
import { Row } from '../common/Row.js';

/** Asks for the code that was mailed to `email`, and signs in with it. */
export function CodeForm({ email, onChangeEmail }) {
  const { t, language, describeError } = useTranslation();
  const { session, overlay } = useRuntime();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { code: '' },
  });
  const showError = (error) => setError('code', { message: describeError(error) });

  const handleSignIn = handleSubmit(({ code }) => session.signIn({ email, code }).catch(showError));

  async function handleResend() {
    try {
      await session.requestSignInCode({ email, language });
      reset();
      overlay.showToast(t('auth.codeResent'));
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <AppText color="textOnBackground">{t('auth.codeSent', { email })}</AppText>
      <FormTextField
        control={control}
        name="code"
        label={t('auth.code')}
        icon="key-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        validate={(text) => (isValidSignInCode(text) ? undefined : t('auth.codeFormat'))}
        onSubmitEditing={handleSignIn}
      />
      <Button label={t('auth.signIn')} isLoading={formState.isSubmitting} onPress={handleSignIn} />
      <Row gap="xs" isWrapping style={styles.links}>
        <Button variant="plain" isCompact label={t('auth.resend')} onPress={handleResend} />
        <Button variant="plain" isCompact label={t('auth.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
