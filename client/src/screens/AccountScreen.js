import { DeletionCard } from '../components/account/DeletionCard.js';
import { ExportCard } from '../components/account/ExportCard.js';
import { Notice } from '../components/common/Notice.js';
import { Screen } from '../components/common/Screen.js';
import { useIsOnline } from '../hooks/useRuntime.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** Export and deletion, for either role. */
export function AccountScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Screen title={t('account.title')}>
      {!isOnline && (
        <Notice accent="blue" icon="cloud-offline-outline" message={t('account.offline')} />
      )}
      <ExportCard />
      <DeletionCard />
    </Screen>
  );
}
