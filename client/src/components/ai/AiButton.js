import { classifyAiFailure } from '@tsugimeshi/core';
import { useAiAvailability } from '../../hooks/useAiAvailability.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { AiFailureNotice } from './AiFailureNotice.js';
import { useAiLimitGuard } from './useAiLimitGuard.js';

/**
 * The button of a `request` from `useAiRequest`, below that request's failure and `failureActions`.
 * It is disabled offline, and shows the limit message instead of calling `onPress` at the limit.
 */
export function AiButton({
  request,
  label,
  pendingLabel,
  failureActions,
  isDisabled,
  onPress,
  ...props
}) {
  const { t } = useTranslation();
  const { refusalCode } = useAiAvailability();
  const runWithinLimit = useAiLimitGuard();
  const { feature, error, isPending } = request;
  const cause = error && classifyAiFailure(feature, error.code);
  // The server may have counted the last use for a reply that was lost; a retry still fetches it.
  const isUnanswered = cause === 'connection';
  const idleLabel = isUnanswered || cause === 'server' ? t('common.retry') : label;

  return (
    <>
      {error && (
        <AiFailureNotice feature={feature} code={error.code}>
          {failureActions}
        </AiFailureNotice>
      )}
      <Button
        icon="sparkles"
        label={isPending ? (pendingLabel ?? t('aiResult.reading')) : idleLabel}
        isLoading={isPending}
        isDisabled={isDisabled || refusalCode === 'ai_offline'}
        onPress={() => (isUnanswered ? onPress() : runWithinLimit(onPress))}
        {...props}
      />
    </>
  );
}
