import { describeItems } from '@tsugimeshi/catalog';
import { View } from 'react-native';
import { useCommit } from '../../hooks/useCommit.js';
import { useErrorToast } from '../../hooks/useErrorToast.js';
import { useDiary } from '../../hooks/useSession.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { ListRow } from '../common/ListRow.js';
import { Row } from '../common/Row.js';

/** One change that the server refused, which the user can send again or discard. */
export function RejectedChangeRow({ change }) {
  const { t, language, formatDate } = useTranslation();
  const { replica } = useDiary();
  const commit = useCommit();
  const showError = useErrorToast();
  const { type, id, isDeleted, data } = change;
  const details = [
    data?.date && formatDate(data.date, 'medium'),
    data?.name ?? describeItems(data?.items ?? [], language),
  ];

  return (
    <View>
      <ListRow
        title={t(`sync.recordType.${type}`)}
        subtitle={details.filter(Boolean).join(' · ')}
      />
      <Row isWrapping>
        <Button
          variant="tonal"
          isCompact
          label={t('common.retry')}
          onPress={() => commit([{ type, id, isDeleted, data }])}
        />
        <Button
          variant="caution"
          isCompact
          label={t('common.discard.confirm')}
          onPress={() => replica.discardRejectedChange(change).catch(showError)}
        />
      </Row>
    </View>
  );
}
