import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { DishTile } from './DishTile.js';

/** A titled, horizontally scrolling row of `dishes`. */
export function DishStrip({ title, dishes, onSelect }) {
  const { formatKcal } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View role="group" aria-label={title} style={styles.container}>
      <SectionHeader title={title} />
      <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.tiles}>
        {dishes.map((dish) => (
          <DishTile
            key={dish.id}
            dish={dish}
            caption={formatKcal(dish.kcal)}
            onPress={() => onSelect(dish)}
            style={[styles.tile, isLargeText && styles.largeTile]}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  // The tiles scroll through the side padding of the sheet or card.
  scroller: { marginHorizontal: -SPACING.md },
  tiles: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  tile: { width: 104, flexGrow: 0 },
  largeTile: { width: 200 },
});
