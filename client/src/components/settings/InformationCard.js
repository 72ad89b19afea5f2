import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { ListRow } from '../common/ListRow.js';

/** Links to About and sources, and to Privacy. */
export function InformationCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card>
      <ListRow
        icon="information-circle"
        accent="blue"
        title={t('about.title')}
        onPress={() => navigate('About')}
      />
      <ListRow
        icon="shield-checkmark"
        title={t('about.privacy.title')}
        onPress={() => navigate('Privacy')}
      />
    </Card>
  );
}
