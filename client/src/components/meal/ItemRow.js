import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../common/ListRow.js';
import { DishPicture } from '../dish/DishPicture.js';

/** A list row with the thumbnail, name, amount, quantity and kcal of a localized `item`. */
export function ItemRow({ item, ...rowProps }) {
  const { t, formatKcal, formatNumber } = useTranslation();
  const amountLabel = t(`common.amount.${item.amount ?? 'normal'}`);
  return (
    <ListRow
      leading={<DishPicture items={[{ ...item, parentDish: undefined }]} size={44} />}
      title={item.name}
      subtitle={`${amountLabel} × ${formatNumber(item.quantity ?? 1)} · ${formatKcal(item.kcal)}`}
      {...rowProps}
    />
  );
}
