import { isValidLinkCode, normalizeCode } from '@tsugimeshi/core';
import { useForm } from 'react-hook-form';
import { useLinkActions } from '../../hooks/useLinks.js';
import { useIsOnline, useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { FormTextField } from '../common/FormTextField.js';
import { useConsent } from './useConsent.js';

/** The form for a code that the other role issued. `onLink(link)` runs once it is redeemed. */
export function RedeemCodeCard({ fieldLabel, onLink }) {
  const { t, describeError } = useTranslation();
  const { showToast } = useOverlay();
  const { redeemCode } = useLinkActions();
  const runWithConsent = useConsent();
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { code: '' },
  });

  async function submitCode(code) {
    try {
      const link = await redeemCode(normalizeCode(code));
      reset();
      showToast(t('links.redeem.done', { name: link.displayName ?? t('links.unnamed') }));
      onLink?.(link);
    } catch (error) {
      setError('code', { message: describeError(error) });
    }
  }

  const handleLink = handleSubmit(({ code }) => runWithConsent(() => submitCode(code)));

  return (
    <Card title={t('links.redeem.title')}>
      <FormTextField
        control={control}
        name="code"
        label={fieldLabel}
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="go"
        validate={(text) => (isValidLinkCode(text) ? undefined : t('links.redeem.invalid'))}
        onSubmitEditing={handleLink}
      />
      <Button
        icon="link"
        label={t('links.redeem.submit')}
        isLoading={formState.isSubmitting}
        isDisabled={!isOnline}
        onPress={handleLink}
      />
    </Card>
  );
}
