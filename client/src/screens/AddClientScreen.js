import { useEffect, useState } from 'react';
import { QueryStatus } from '../components/common/QueryStatus.js';
import { Screen } from '../components/common/Screen.js';
import { IssueCodeCard } from '../components/links/IssueCodeCard.js';
import { RedeemCodeCard } from '../components/links/RedeemCodeCard.js';
import { useClients } from '../hooks/useClients.js';
import { useLinks } from '../hooks/useLinks.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** The professional redeems a client's code, which opens that client, or issues a code. */
export function AddClientScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useLinks();
  const [clientId, setClientId] = useState(null);
  // The viewer reads a client who is not in the list as an ended link.
  const isClientListed = useClients().data?.some(({ id }) => id === clientId);
  useEffect(() => {
    if (isClientListed) navigation.replace('Client', { clientId });
  }, [isClientListed, clientId, navigation]);

  return (
    <Screen title={t('pro.add')}>
      <QueryStatus query={query} />
      <RedeemCodeCard
        fieldLabel={t('pro.codeLabel')}
        onLink={(link) => setClientId(link.clientId)}
      />
      <IssueCodeCard
        description={t('pro.issueDescription')}
        pendingCodes={query.data?.pendingCodes}
      />
    </Screen>
  );
}
