import { listRoughEstimates } from '@tsugimeshi/catalog';
import { AMOUNTS, resizeItem, sumKcal } from '@tsugimeshi/core';
import { useDeferredValue, useState } from 'react';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import { useLogAndClose } from '../../hooks/useLogAndClose.js';
import { useMealLabel } from '../../hooks/useMealLabel.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { Grid } from '../common/Grid.js';
import { LiveText } from '../common/LiveText.js';
import { DishTile } from '../dish/DishTile.js';
import { SheetLayout } from '../overlay/SheetLayout.js';

/** The tiles that fill the sheet. The others render after the first frame. */
const INITIAL_TILE_COUNT = 15;

/**
 * "Roughly": logs an unknown meal at `target` by its type and the amount eaten. With `onConfirm`,
 * that receives the items instead.
 */
export function RoughEstimateSheet({ target, subtitle, onConfirm, onClose }) {
  const { t, language, formatKcal } = useTranslation();
  const logAndClose = useLogAndClose();
  const columnCount = useIsWideLayout() ? 5 : 3;
  const [estimate, setEstimate] = useState(null);
  const mealLabel = useMealLabel(target);
  const tileCount = useDeferredValue(Infinity, INITIAL_TILE_COUNT);
  const estimates = listRoughEstimates(language).slice(0, tileCount);

  function handleConfirm(items) {
    if (!onConfirm) return logAndClose(target, { method: 'rough', items });
    onConfirm(items);
    return onClose();
  }

  function renderAmountButton(amount) {
    const items = estimate?.items.map((item) => resizeItem(item, { amount }));
    const lines = [t(`common.amount.${amount}`), items && formatKcal(sumKcal(items))];
    return (
      <Button
        key={amount}
        isCompact
        label={lines.filter(Boolean).join('\n')}
        maxFontSizeMultiplier={1.4}
        isDisabled={!items}
        onPress={() => handleConfirm(items)}
      />
    );
  }

  const footer = (
    <>
      <LiveText variant="captionStrong" color="textSecondary" align="center">
        {estimate ? t('addSheet.roughAmount', { name: estimate.name }) : t('addSheet.roughType')}
      </LiveText>
      <Grid columnCount={AMOUNTS.length} largeTextColumnCount={AMOUNTS.length}>
        {AMOUNTS.map(renderAmountButton)}
      </Grid>
    </>
  );

  return (
    <SheetLayout title={t('addSheet.rough')} subtitle={subtitle ?? mealLabel} footer={footer}>
      <Grid role="radiogroup" aria-label={t('addSheet.roughType')} columnCount={columnCount}>
        {estimates.map((dish) => (
          <DishTile
            key={dish.id}
            role="radio"
            aria-checked={dish === estimate}
            dish={dish}
            isSelected={dish === estimate}
            onPress={() => setEstimate(dish)}
          />
        ))}
      </Grid>
    </SheetLayout>
  );
}
