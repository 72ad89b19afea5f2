import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { ChipGroup } from './ChipGroup.js';

/** A `ChipGroup` on one line, which scrolls through the side padding of its parent. */
export function ChipScroller(groupProps) {
  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <ChipGroup isWrapping={false} style={styles.chips} {...groupProps} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -SPACING.md },
  chips: { paddingHorizontal: SPACING.md },
});
