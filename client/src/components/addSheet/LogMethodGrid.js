import { useNavigation } from '@react-navigation/native';
import { useIsOnline, useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AiOfflineNotice } from '../ai/AiOfflineNotice.js';
import { useAiLimitGuard } from '../ai/useAiLimitGuard.js';
import { Grid } from '../common/Grid.js';
import { Tile } from '../common/Tile.js';
import { PreviousMealSheet } from './PreviousMealSheet.js';
import { PRINTED_MENU_METHOD } from './PrintedMenuSheet.js';
import { RoughEstimateSheet } from './RoughEstimateSheet.js';
import { useAiLogAction, usePickAction } from './useLogActions.js';
import { WRITE_METHOD } from './WriteSheet.js';

/** The Add sheet's tiles, one for each way to log a meal at `target`. */
export function LogMethodGrid({ target }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet, closeAllSheets } = useOverlay();
  const isOnline = useIsOnline();
  const runWithinLimit = useAiLimitGuard();
  const pickAction = usePickAction({ target });
  const writeAction = useAiLogAction(WRITE_METHOD, { target });
  const menuAction = useAiLogAction(PRINTED_MENU_METHOD, { target });

  function openAddPhotos() {
    closeAllSheets();
    navigation.navigate('AddPhotos', target);
  }
  const saveUnreadAction = {
    icon: 'camera',
    label: t('aiResult.photo.saveUnread'),
    onPress: openAddPhotos,
  };

  const actions = [
    {
      icon: 'repeat',
      accent: 'primary',
      label: t('addSheet.same'),
      onPress: () => openSheet(PreviousMealSheet, { date: target.date }),
    },
    { ...pickAction, accent: 'orange' },
    { ...writeAction, accent: 'blue' },
    {
      icon: 'camera',
      accent: 'blue',
      label: t('photos.photo'),
      onPress: () => runWithinLimit(openAddPhotos, saveUnreadAction),
    },
    { ...menuAction, accent: 'blue' },
    {
      icon: 'restaurant',
      accent: 'purple',
      label: t('addSheet.rough'),
      onPress: () => openSheet(RoughEstimateSheet, { target }),
    },
  ];

  return (
    <>
      {/* The sheet grows upwards, so the tiles do not move when the connection drops. */}
      {!isOnline && <AiOfflineNotice />}
      <Grid columnCount={3}>
        {actions.map(({ label, ...tileProps }) => (
          <Tile key={label} title={label} {...tileProps} />
        ))}
      </Grid>
    </>
  );
}
