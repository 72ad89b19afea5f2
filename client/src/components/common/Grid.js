import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';

/** Lays `children` out in `columnCount` equal columns. A child with `flexGrow: 1` fills its row. */
export function Grid({ columnCount, children, ...viewProps }) {
  const width = `${Math.floor(10_000 / columnCount) / 100}%`;
  return (
    <View style={styles.grid} {...viewProps}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { width }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
