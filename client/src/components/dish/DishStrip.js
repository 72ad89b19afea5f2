import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { DishTile } from './DishTile.js';

/** A titled, horizontally scrolling row of `dishes`. */
export function DishStrip({ title, dishes, onSelect }) {
  const { formatKcal } = useTranslation();
  return (
    <View role="group" aria-label={title} style={styles.container}>
      <SectionHeader title={title} />
      <ScrollView horizontal contentContainerStyle={styles.container}>
        {dishes.map((dish) => (
          <DishTile
            key={dish.id}
            dish={dish}
            caption={formatKcal(dish.kcal)}
            onPress={() => onSelect(dish)}
            style={styles.tile}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  tile: { width: 104, flexGrow: 0 },
});
