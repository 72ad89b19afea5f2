import { isValidLinkCode, normalizeCode } from '@tsugimeshi/core';
import { useLinkActions } from '../../hooks/useLinks.js';
import { useIsOnline, useOverlay } from '../../hooks/useRuntime.js';
import { useTextForm } from '../../hooks/useTextForm.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { FormTextField } from '../common/FormTextField.js';
import { useConsent } from './useConsent.js';

/** The form for a code that the other role issued. `onLink(link)` runs once it is redeemed. */
export function RedeemCodeCard({ fieldLabel, onLink }) {
  const { t, formatUserName } = useTranslation();
  const { showToast } = useOverlay();
  const { redeemCode } = useLinkActions();
  const runWithConsent = useConsent();
  const isOnline = useIsOnline();
  const { fieldProps, submitForm, resetForm, showError, isSubmitting } = useTextForm({
    onSubmit: (code) => runWithConsent(() => submitCode(code)),
  });

  async function submitCode(code) {
    try {
      const link = await redeemCode(normalizeCode(code));
      resetForm();
      showToast(t('links.redeem.done', { name: formatUserName(link) }));
      onLink?.(link);
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Card title={t('links.redeem.title')}>
      <FormTextField
        {...fieldProps}
        label={fieldLabel}
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="go"
        validate={(text) => (isValidLinkCode(text) ? undefined : t('links.redeem.invalid'))}
        onSubmitEditing={submitForm}
      />
      <Button
        icon="link"
        label={t('links.redeem.submit')}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </Card>
  );
}
