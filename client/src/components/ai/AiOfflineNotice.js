import { useTranslation } from '../../hooks/useTranslation.js';
import { Notice } from '../common/Notice.js';

/** Says why the AI actions are disabled while offline. */
export function AiOfflineNotice() {
  const { t } = useTranslation();
  return <Notice accent="blue" icon="cloud-offline" message={t('errors.code.ai_offline')} />;
}
