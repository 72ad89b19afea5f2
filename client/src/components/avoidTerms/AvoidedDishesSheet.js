import { FlashList } from '@shopify/flash-list';
import { DishRow } from '../dish/DishRow.js';
import { SheetLayout } from '../overlay/SheetLayout.js';

/** Lists the `dishes` that one avoid term excludes. */
export function AvoidedDishesSheet({ title, subtitle, dishes }) {
  return (
    <SheetLayout title={title} subtitle={subtitle} isFullHeight>
      <FlashList
        data={dishes}
        tabIndex={0}
        keyExtractor={(dish) => dish.id}
        renderItem={({ item: dish }) => <DishRow dish={dish} />}
      />
    </SheetLayout>
  );
}
