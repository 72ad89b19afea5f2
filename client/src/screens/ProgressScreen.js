import { Screen } from '../components/common/Screen.js';
import { useTranslation } from '../hooks/useTranslation.js';

export function ProgressScreen() {
  const { t } = useTranslation();
  return <Screen title={t('navigation.progress')} isTab />;
}
