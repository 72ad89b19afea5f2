import { findPictureId, getDish } from '@tsugimeshi/catalog';
import { PICTURES } from '@tsugimeshi/catalog/pictures';
import { createItemsFromDish, findIdentifyingItem } from '@tsugimeshi/core';
import { Image } from 'expo-image';
import { RADIUS } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';

function getPictureId(items, language) {
  const item = findIdentifyingItem(items) ?? { name: '' };
  return getDish(item.parentDish?.id, language)?.pictureId ?? findPictureId(item);
}

/**
 * The decorative picture of a `dish`, or of a meal's `items`. With `size` it is a rounded square
 * thumbnail; otherwise `style` gives its dimensions.
 */
export function DishPicture({ dish, items = createItemsFromDish(dish), size, style }) {
  const styles = useStyles();
  const { language } = useTranslation();
  const pictureId = getPictureId(items, language);
  const thumbnailStyle = size && { width: size, height: size, borderRadius: RADIUS.sm };
  return (
    <Image
      source={PICTURES[pictureId]}
      recyclingKey={pictureId}
      accessibilityLabel=""
      draggable={false}
      contentFit="cover"
      style={[styles.picture, thumbnailStyle, style]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({ picture: { backgroundColor: colors.tile } }));
