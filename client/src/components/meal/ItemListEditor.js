import { localizeItems } from '@tsugimeshi/catalog';
import { View } from 'react-native';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { DoubleTapGuard } from '../common/DoubleTapGuard.js';
import { Fill } from '../common/Fill.js';
import { Icon } from '../common/Icon.js';
import { RemoveButton } from '../common/RemoveButton.js';
import { Row } from '../common/Row.js';
import { ItemEditorSheet } from './ItemEditorSheet.js';
import { ItemRow } from './ItemRow.js';

/** Lists `items`, each of which can be edited or removed. `onChange` receives the new array. */
export function ItemListEditor({ items, onChange }) {
  const { language } = useTranslation();
  const { openSheet } = useOverlay();

  const handleEdit = (item, editedIndex) =>
    openSheet(ItemEditorSheet, {
      item,
      onSave: (savedItem) =>
        onChange(items.map((other, index) => (index === editedIndex ? savedItem : other))),
    });
  const handleRemove = (removedIndex) =>
    onChange(items.filter((_, index) => index !== removedIndex));

  return (
    <View>
      {localizeItems(items, language).map((item, index) => (
        <Row key={index} gap="xs">
          <Fill>
            <ItemRow
              item={item}
              trailing={<Icon name="create-outline" size={20} color="textSecondary" />}
              onPress={() => handleEdit(item, index)}
            />
          </Fill>
          <RemoveButton name={item.name} onPress={() => handleRemove(index)} />
        </Row>
      ))}
      <DoubleTapGuard contentKey={items.length} />
    </View>
  );
}
