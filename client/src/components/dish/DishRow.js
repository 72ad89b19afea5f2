import { getServingLabel } from '@tsugimeshi/catalog';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../common/ListRow.js';
import { DishPicture } from './DishPicture.js';

/** A list row with the thumbnail, name, serving and kcal of a `dish`. */
export function DishRow({ dish, ...rowProps }) {
  const { language, formatKcal } = useTranslation();
  const servingLabel = dish.pictureId && getServingLabel(dish.id, language);
  return (
    <ListRow
      leading={<DishPicture dish={dish} size={52} />}
      title={dish.name}
      subtitle={[servingLabel, formatKcal(dish.kcal)].filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}
