import { isAiLimitCode } from '@tsugimeshi/core';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Notice } from '../common/Notice.js';

/** Refusals with a message of their own. Every other failure reads the same. */
const EXPLAINED_CODES = ['ai_not_configured', 'ai_no_records', 'ai_no_open_slots', 'rate_limited'];
const CONNECTION_CODES = ['network', 'timeout'];

/** The message for the `error` of an AI request. `children` are other ways to continue. */
export function AiFailureNotice({ error: { code }, children }) {
  const { t } = useTranslation();
  const hasOwnMessage = EXPLAINED_CODES.includes(code) || isAiLimitCode(code);
  return (
    <Notice message={t(`errors.code.${hasOwnMessage ? code : 'ai_unreadable'}`)}>
      {CONNECTION_CODES.includes(code) && (
        <AppText variant="caption">{t('aiResult.retryHint')}</AppText>
      )}
      {children}
    </Notice>
  );
}
