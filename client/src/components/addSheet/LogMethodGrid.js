import { useNavigation } from '@react-navigation/native';
import { useLogAndClose } from '../../hooks/useLogAndClose.js';
import { useMealLabel } from '../../hooks/useMealLabel.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Grid } from '../common/Grid.js';
import { Tile } from '../common/Tile.js';
import { DishPickerSheet } from '../dish/DishPickerSheet.js';
import { PreviousMealSheet } from './PreviousMealSheet.js';
import { RoughEstimateSheet } from './RoughEstimateSheet.js';

/** The Add sheet's tiles, one for each way to log a meal at `target`. */
export function LogMethodGrid({ target }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet, closeAllSheets } = useOverlay();
  const logAndClose = useLogAndClose();
  const mealLabel = useMealLabel(target);

  const handlePick = () =>
    openSheet(DishPickerSheet, {
      title: t('addSheet.pick'),
      subtitle: mealLabel,
      confirmLabel: t('addSheet.log'),
      slot: target.slot,
      onConfirm: (items) => logAndClose(target, { method: 'pick', items }),
    });

  function handlePhoto() {
    closeAllSheets();
    navigation.navigate('AddPhotos', target);
  }

  return (
    <Grid columnCount={2}>
      <Tile
        icon="repeat"
        accent="primary"
        title={t('addSheet.same')}
        onPress={() => openSheet(PreviousMealSheet, { date: target.date })}
      />
      <Tile icon="search" accent="orange" title={t('addSheet.pick')} onPress={handlePick} />
      <Tile icon="camera" accent="blue" title={t('photos.photo')} onPress={handlePhoto} />
      <Tile
        icon="restaurant"
        accent="purple"
        title={t('addSheet.rough')}
        onPress={() => openSheet(RoughEstimateSheet, { target })}
      />
    </Grid>
  );
}
