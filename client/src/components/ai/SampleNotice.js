import { useTranslation } from '../../hooks/useTranslation.js';
import { Notice } from '../common/Notice.js';

/** Labels a `reply` whose foods the server reports as a sample. Renders nothing for any other. */
export function SampleNotice({ reply }) {
  const { t } = useTranslation();
  if (reply.extractor !== 'sample') return null;
  return <Notice icon="flask" accent="purple" message={t('aiResult.sample')} />;
}
