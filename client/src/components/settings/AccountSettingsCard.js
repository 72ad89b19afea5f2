import { useNavigation } from '@react-navigation/native';
import { useUser } from '../../hooks/useSession.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { ListRow } from '../common/ListRow.js';

/** Opens the account's export and deletion and, for a dieter, the link code and subscription. */
export function AccountSettingsCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role } = useUser();
  return (
    <Card title={t('account.group')}>
      {role === 'dieter' && (
        <>
          <ListRow
            icon="link"
            title={t('links.title')}
            subtitle={t('links.settingsHint')}
            onPress={() => navigate('Links')}
          />
          <ListRow
            icon="sparkles"
            accent="purple"
            title={t('account.subscription')}
            onPress={() => navigate('Subscription')}
          />
        </>
      )}
      <ListRow
        icon="download"
        accent="blue"
        title={t('account.export.title')}
        onPress={() => navigate('Account')}
      />
      <ListRow
        icon="trash"
        accent="orange"
        title={t('account.delete.title')}
        onPress={() => navigate('Account')}
      />
    </Card>
  );
}
