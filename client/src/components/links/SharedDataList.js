import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../common/ListRow.js';

const TOPICS = [
  { name: 'meals', icon: 'restaurant', accent: 'primary' },
  { name: 'weight', icon: 'analytics', accent: 'blue' },
  { name: 'private', icon: 'lock-closed', accent: 'purple' },
];

/** What a linked professional can and cannot see. */
export function SharedDataList() {
  const { t } = useTranslation();
  return TOPICS.map(({ name, ...appearance }) => (
    <ListRow
      key={name}
      {...appearance}
      title={t(`links.shared.${name}`)}
      subtitle={t(`links.shared.${name}Detail`)}
    />
  ));
}
