import { getPictureSource } from '@tsugimeshi/catalog/pictures';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';

const CARDS = [
  { pictureId: 'bibimbap', transform: [{ translateX: -78 }, { rotate: '-9deg' }, { scale: 0.85 }] },
  { pictureId: 'beef-pho', transform: [{ translateX: 78 }, { rotate: '9deg' }, { scale: 0.85 }] },
  { pictureId: 'grilled-salmon-set', transform: [] },
];

/** Three fanned dish cards above the app's name and tagline. */
export function Brand() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <View aria-hidden style={styles.cards}>
        {CARDS.map(({ pictureId, transform }) => (
          <View key={pictureId} style={[styles.card, { transform }]}>
            <Image
              source={getPictureSource(pictureId)}
              accessibilityLabel=""
              style={styles.picture}
            />
          </View>
        ))}
      </View>
      <AppText role="heading" variant="display" color="primaryOnBackground" align="center">
        {t('common.appName')}
      </AppText>
      <AppText variant="bodyStrong" color="textOnBackground" align="center">
        {t('auth.tagline')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  brand: { marginBottom: SPACING.ms },
  cards: { height: 128, alignItems: 'center' },
  card: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS.md,
    boxShadow: shadows.outlined,
  },
  picture: { width: 136, height: 102, borderRadius: RADIUS.md - 2 },
}));
