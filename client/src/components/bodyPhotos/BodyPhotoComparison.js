import { countDaysBetween } from '@tsugimeshi/core';
import { View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { Grid } from '../common/Grid.js';
import { BodyPhotoPane } from './BodyPhotoPane.js';

/** One or two `bodyPhotos` side by side, the earlier one first. */
export function BodyPhotoComparison({ bodyPhotos }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const title = t('bodyPhotos.comparison');
  const dayCount = countDaysBetween(bodyPhotos[0].date, bodyPhotos.at(-1).date);
  const interval = dayCount > 0 && (
    <AppText variant="caption" color="textSecondary">
      {t('bodyPhotos.daysApart', { count: dayCount })}
    </AppText>
  );

  return (
    <Card role="group" aria-label={title} title={title} trailing={interval} style={styles.card}>
      <Grid columnCount={2} largeTextColumnCount={2}>
        {bodyPhotos.map((bodyPhoto) => (
          <BodyPhotoPane key={bodyPhoto.id} bodyPhoto={bodyPhoto} />
        ))}
        {bodyPhotos.length === 1 && (
          <View style={styles.placeholder}>
            <AppText variant="caption" color="textSecondary" align="center">
              {t('bodyPhotos.needsSecond')}
            </AppText>
          </View>
        )}
      </Grid>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingBottom: SPACING.xs },
  placeholder: {
    flexGrow: 1,
    justifyContent: 'center',
    marginBottom: SIZES.touchTarget,
    padding: SPACING.ms,
    borderRadius: RADIUS.md,
    backgroundColor: colors.tile,
  },
}));
