import { findPictureId, getDish } from '@tsugimeshi/catalog';
import { getPictureSource } from '@tsugimeshi/catalog/pictures';
import { createItemsFromDish, findIdentifyingItem } from '@tsugimeshi/core';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { useOwnDishPhotoKey } from '../../hooks/useOwnDishPhotoKey.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Photo } from '../photos/Photo.js';

/**
 * The decorative picture of a `dish`, or of a meal's `items`. It shows the meal's `photoKey`, else
 * the dish's photo, above the drawn picture. With `size` it is a rounded square thumbnail;
 * otherwise `style` gives its dimensions. `photoSize` is `thumbnail` or `full`.
 */
export function DishPicture(props) {
  const { dish, items = createItemsFromDish(dish), size, photoSize, style } = props;
  const styles = useStyles();
  const { language } = useTranslation();
  const item = findIdentifyingItem(items) ?? { name: '' };
  const pictureId = getDish(item.parentDish?.id, language)?.pictureId ?? findPictureId(item);
  const ownDishPhotoKey = useOwnDishPhotoKey(item.parentDish?.id ?? item.dishId);
  // A `dish.photoKey` of null means that the user removed the photo.
  const dishPhotoKey = dish?.photoKey === undefined ? ownDishPhotoKey : dish.photoKey;
  const photoKey = props.photoKey ?? dishPhotoKey;
  const frameStyle = [size && { width: size, height: size, borderRadius: RADIUS.sm }, style];

  const drawnPicture = (
    <Image
      source={getPictureSource(pictureId)}
      recyclingKey={pictureId}
      accessibilityLabel=""
      draggable={false}
      contentFit="cover"
      style={[styles.picture, photoKey ? StyleSheet.absoluteFill : frameStyle]}
    />
  );
  if (!photoKey) return drawnPicture;
  return (
    <Photo photoKey={photoKey} size={photoSize} placeholder={drawnPicture} style={frameStyle} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({ picture: { backgroundColor: colors.tile } }));
