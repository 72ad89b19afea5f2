import { describeItems } from '@tsugimeshi/catalog';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { DishPicture } from '../dish/DishPicture.js';

/** The large photo or picture, and the names of `items`, at the top of Meal detail. */
export function MealHero({ items, photoKey }) {
  const styles = useStyles();
  const { language } = useTranslation();
  if (items.length === 0 && !photoKey) return null;
  return (
    <View style={styles.hero}>
      <DishPicture items={items} photoKey={photoKey} photoSize="full" style={styles.picture} />
      {items.length > 0 && (
        <AppText variant="heading" numberOfLines={3} style={styles.name}>
          {describeItems(items, language)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  hero: {
    overflow: 'hidden',
    borderRadius: RADIUS.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  picture: { aspectRatio: 5 / 3 },
  name: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.ms },
}));
