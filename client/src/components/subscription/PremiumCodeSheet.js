import { MAX_NAME_LENGTH, sanitizeText } from '@tsugimeshi/core';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useValidators } from '../../hooks/useValidators.js';
import { TextSheetLayout } from '../overlay/TextSheetLayout.js';

/** Asks for a premium code. If `onRedeem(code)` rejects, the field shows the error. */
export function PremiumCodeSheet({ onRedeem, onClose }) {
  const { t } = useTranslation();
  const { validateLength } = useValidators();
  return (
    <TextSheetLayout
      title={t('subscription.code.enter')}
      submitLabel={t('subscription.code.redeem')}
      label={t('subscription.code.label')}
      placeholder="XXXX-XXXX-XXXX-XXXX"
      hint={t('subscription.code.hint')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      validate={(code) =>
        sanitizeText(code) ? validateLength(code, MAX_NAME_LENGTH) : t('subscription.code.required')
      }
      onSubmit={(code) => onRedeem(code).then(onClose)}
    />
  );
}
