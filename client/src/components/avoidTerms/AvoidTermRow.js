import { useAvoidedDishes } from '../../hooks/useAvoidTerms.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Fill } from '../common/Fill.js';
import { ListRow } from '../common/ListRow.js';
import { RemoveButton } from '../common/RemoveButton.js';
import { Row } from '../common/Row.js';
import { DishPicture } from '../dish/DishPicture.js';
import { AvoidedDishesSheet } from './AvoidedDishesSheet.js';

/** An avoid `term` with the number of dishes that it excludes; pressing it lists them. */
export function AvoidTermRow({ term, onRemove }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const dishes = useAvoidedDishes(term.text);
  const isLargeText = useIsLargeText();
  const hasDishes = dishes.length > 0;
  const subtitle = hasDishes
    ? t('avoidTerms.dishCount', { count: dishes.length })
    : t('avoidTerms.noDishes');
  const handlePress = () => openSheet(AvoidedDishesSheet, { title: term.text, subtitle, dishes });

  return (
    <Row gap="xs">
      <Fill>
        <ListRow
          icon={!hasDishes && 'eye-off'}
          accent="orange"
          leading={hasDishes && !isLargeText && <DishPicture dish={dishes[0]} size={44} />}
          title={term.text}
          subtitle={subtitle}
          {...(hasDishes && { onPress: handlePress })}
        />
      </Fill>
      <RemoveButton name={term.text} onPress={() => onRemove(term)} />
    </Row>
  );
}
