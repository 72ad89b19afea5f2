import { Image } from 'expo-image';
import { View } from 'react-native';
import { RADIUS, SLOT_APPEARANCES, SPACING } from '../../constants/theme.js';
import { useMealLabel } from '../../hooks/useMealLabel.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Grid } from '../common/Grid.js';
import { ListRow } from '../common/ListRow.js';
import { Touchable } from '../common/Touchable.js';
import { PhotoBadge } from './PhotoBadge.js';
import { PhotoRemoveButton } from './PhotoRemoveButton.js';

/**
 * The unsaved `photos` that will join the meal at `target`. `onMove` receives the photos whose date
 * and slot the user wants to correct, and `onRemove` one photo. `children` stand below the photos.
 */
export function PhotoDraftCard({ target, photos, isDisabled, onMove, onRemove, children }) {
  const styles = useStyles();
  const { t, formatTime } = useTranslation();
  const mealLabel = useMealLabel(target);

  return (
    <Card role="group" aria-label={mealLabel} style={styles.card}>
      <ListRow
        {...SLOT_APPEARANCES[target.slot]}
        title={mealLabel}
        trailing={
          <Button
            variant="tonal"
            isCompact
            label={t('common.change')}
            isDisabled={isDisabled}
            onPress={() => onMove(photos)}
          />
        }
      />
      <Grid columnCount={photos.length > 2 ? 3 : photos.length}>
        {photos.map((photo, index) => (
          <View key={photo.uri}>
            <Touchable
              aria-label={t('photos.import.movePhoto', { number: index + 1 })}
              isDisabled={isDisabled}
              onPress={() => onMove([photo])}
            >
              <Image
                source={photo.uri}
                cachePolicy="none"
                accessibilityLabel=""
                style={[styles.photo, photos.length === 1 && styles.onlyPhoto]}
              />
              {photo.capturedAt && <PhotoBadge text={formatTime(photo.capturedAt.time)} />}
            </Touchable>
            {!isDisabled && <PhotoRemoveButton onPress={() => onRemove(photo)} />}
          </View>
        ))}
      </Grid>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingTop: SPACING.sm },
  photo: { aspectRatio: 1, borderRadius: RADIUS.md, backgroundColor: colors.tile },
  onlyPhoto: { aspectRatio: 2 },
}));
