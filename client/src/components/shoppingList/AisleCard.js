import { View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { IconBadge } from '../common/IconBadge.js';
import { ShoppingRow } from './ShoppingRow.js';

const AISLE_APPEARANCES = {
  produce: { icon: 'leaf', accent: 'primary' },
  meat: { icon: 'flame', accent: 'orange' },
  seafood: { icon: 'fish', accent: 'blue' },
  dairy: { icon: 'egg', accent: 'orange' },
  chilled: { icon: 'snow', accent: 'blue' },
  bakery: { icon: 'basket', accent: 'orange' },
  grains: { icon: 'bag', accent: 'primary' },
  pantry: { icon: 'file-tray-stacked', accent: 'purple' },
  snacks: { icon: 'ice-cream', accent: 'purple' },
  drinks: { icon: 'cafe', accent: 'blue' },
  other: { icon: 'restaurant', accent: 'primary' },
};

/** The `entries` of one `aisle`. */
export function AisleCard({ aisle, entries, onToggle }) {
  const { t } = useTranslation();
  const title = t(`shoppingList.aisle.${aisle}`);
  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      trailing={<IconBadge {...AISLE_APPEARANCES[aisle]} size={32} />}
    >
      <View>
        {entries.map((entry) => (
          <ShoppingRow key={entry.id} entry={entry} onToggle={onToggle} />
        ))}
      </View>
    </Card>
  );
}
