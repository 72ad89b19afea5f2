import { useEffect } from 'react';
import { Screen } from '../components/common/Screen.js';
import { ClientViewer } from '../components/pro/ClientViewer.js';
import { useClients } from '../hooks/useClients.js';
import { useIsWideLayout } from '../hooks/useIsWideLayout.js';
import { useSelectedClient } from '../hooks/useSelectedClient.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** One client in a narrow window; a wide one shows them beside the list. Route param: `clientId`. */
export function ClientScreen({ navigation, route }) {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const client = useSelectedClient(useClients().data, clientId, navigation.popToTop);
  const isWide = useIsWideLayout();
  useEffect(() => {
    if (isWide) navigation.popTo('Clients', { clientId });
  }, [isWide, clientId, navigation]);

  return (
    <Screen title={t('pro.client')} isScrollable={false}>
      {client && !isWide && <ClientViewer client={client} />}
    </Screen>
  );
}
