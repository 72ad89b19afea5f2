import { localizeItems } from '@tsugimeshi/catalog';
import { groupItemsByDish } from '@tsugimeshi/core';
import { View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { DoubleTapGuard } from '../common/DoubleTapGuard.js';
import { RemoveButton } from '../common/RemoveButton.js';
import { DishRow } from '../dish/DishRow.js';

/** Lists `items` as the dishes that they were added as. With `onChange`, each can be removed. */
export function SlotDishList({ items, onChange }) {
  const { language } = useTranslation();
  const dishes = groupItemsByDish(localizeItems(items, language));

  const renderRemoveButton = (dish) => (
    <RemoveButton
      name={dish.name}
      onPress={() => onChange(dishes.flatMap((other) => (other === dish ? [] : other.items)))}
    />
  );

  return (
    <View>
      {dishes.map((dish) => (
        <DishRow
          key={`${dish.id}:${dish.name}`}
          dish={dish}
          trailing={onChange && renderRemoveButton(dish)}
        />
      ))}
      <DoubleTapGuard contentKey={dishes.length} />
    </View>
  );
}
