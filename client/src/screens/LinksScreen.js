import { Card } from '../components/common/Card.js';
import { QueryStatus } from '../components/common/QueryStatus.js';
import { Screen } from '../components/common/Screen.js';
import { ActiveLinksCard } from '../components/links/ActiveLinksCard.js';
import { IssueCodeCard } from '../components/links/IssueCodeCard.js';
import { RedeemCodeCard } from '../components/links/RedeemCodeCard.js';
import { SharedDataList } from '../components/links/SharedDataList.js';
import { useLinks } from '../hooks/useLinks.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** The dieter's links with trainers and clinics, and the codes that start one. */
export function LinksScreen() {
  const { t } = useTranslation();
  const query = useLinks();
  const { links, pendingCodes } = query.data ?? {};
  return (
    <Screen title={t('links.title')}>
      <QueryStatus query={query} />
      {links && <ActiveLinksCard links={links} />}
      <RedeemCodeCard fieldLabel={t('links.redeem.label')} />
      <IssueCodeCard description={t('links.issue.description')} pendingCodes={pendingCodes} />
      <Card title={t('links.shared.title')}>
        <SharedDataList />
      </Card>
    </Screen>
  );
}
