import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import { DishCard } from '../dish/DishCard.js';

/** The height of everything on Home except the card's content. */
const FIXED_CONTENT_HEIGHT_PX = 512;
/** The height of the name, kcal and buttons under the picture. */
const CARD_BODY_HEIGHT_PX = 136;
const PICTURE_HEIGHT_RANGE_PX = { min: 124, max: 280 };
/** A wide window that has room for this picture puts it above the name, as a phone does. */
const TABLET_PICTURE_HEIGHT_PX = 420;

/** A `DishCard` whose picture takes the height that the rest of Home leaves. */
export function HomeDishCard(props) {
  const isWide = useIsWideLayout();
  const contentHeight =
    useWindowDimensions().height - useSafeAreaInsets().top - FIXED_CONTENT_HEIGHT_PX;
  if (isWide && contentHeight >= TABLET_PICTURE_HEIGHT_PX + CARD_BODY_HEIGHT_PX) {
    return <DishCard pictureHeight={TABLET_PICTURE_HEIGHT_PX} {...props} />;
  }
  const freeHeight = contentHeight - (isWide ? 0 : CARD_BODY_HEIGHT_PX);
  const { min, max } = PICTURE_HEIGHT_RANGE_PX;
  const pictureHeight = Math.max(min, Math.min(max, freeHeight));
  return <DishCard isHorizontal={isWide} pictureHeight={pictureHeight} {...props} />;
}
