import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../common/ListRow.js';
import { DishPicture } from '../dish/DishPicture.js';

/** A list row with the thumbnail, name, amount, quantity and kcal of a localized `item`. */
export function ItemRow({ item, pictureSize = 44, ...rowProps }) {
  const { t, formatKcal, formatNumber } = useTranslation();
  const isLargeText = useIsLargeText();
  const amountLabel = t(`common.amount.${item.amount ?? 'normal'}`);
  return (
    <ListRow
      leading={
        !isLargeText && (
          <DishPicture items={[{ ...item, parentDish: undefined }]} size={pictureSize} />
        )
      }
      title={item.name}
      subtitle={`${amountLabel} × ${formatNumber(item.quantity ?? 1)} · ${formatKcal(item.kcal)}`}
      {...rowProps}
    />
  );
}
