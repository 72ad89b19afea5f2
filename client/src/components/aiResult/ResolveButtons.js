import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { RoughEstimateSheet } from '../addSheet/RoughEstimateSheet.js';
import { Button } from '../common/Button.js';
import { Row } from '../common/Row.js';
import { DishPickerSheet } from '../dish/DishPickerSheet.js';
import { ItemEditorSheet } from '../meal/ItemEditorSheet.js';

/** Roughly, Pick and a typed figure for the unresolved food `name`. `onResolve` receives its items. */
export function ResolveButtons({ name, target, onResolve }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();

  // The estimate supplies the figure; the diary keeps the user's own name for the food.
  const handleEstimate = ([item, ...otherItems]) =>
    onResolve([{ ...item, name, hasCustomName: true }, ...otherItems]);

  const actions = [
    {
      label: t('addSheet.rough'),
      onPress: () =>
        openSheet(RoughEstimateSheet, { target, subtitle: name, onConfirm: handleEstimate }),
    },
    {
      label: t('addSheet.pick'),
      onPress: () =>
        openSheet(DishPickerSheet, {
          title: t('addSheet.pick'),
          subtitle: name,
          slot: target.slot,
          onConfirm: onResolve,
        }),
    },
    {
      label: t('aiResult.enterKcal'),
      onPress: () =>
        openSheet(ItemEditorSheet, { initialName: name, onSave: (item) => onResolve([item]) }),
    },
  ];

  return (
    <Row isWrapping style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} variant="caution" isCompact style={styles.button} {...action} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, marginBottom: SPACING.xs },
  button: { flexGrow: 1 },
});
