import { classifyAiFailure } from '@tsugimeshi/core';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Notice } from '../common/Notice.js';

/** The message and next step for the error `code` of `feature`. `children` are other actions. */
export function AiFailureNotice({ feature, code, children }) {
  const { t } = useTranslation();
  const cause = classifyAiFailure(feature, code);
  if (cause === 'refusal') return <Notice message={t(`errors.code.${code}`)}>{children}</Notice>;

  const message = (
    <>
      {`${t('errors.code.ai_unreadable')}\n`}
      <AppText variant="captionStrong">
        {t(`aiResult.nextStep.${cause === 'input' ? feature : cause}`)}
      </AppText>
    </>
  );
  return <Notice message={message}>{children}</Notice>;
}
