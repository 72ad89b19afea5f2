import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';

/** Above this text size, a third of a phone's width no longer holds a label. */
const MAX_NORMAL_FONT_SCALE = 1.2;

/**
 * Lays `children` out in `columnCount` equal columns, or `largeTextColumnCount` at a large text
 * size. A child with `flexGrow: 1` fills its row.
 */
export function Grid({ columnCount, largeTextColumnCount = columnCount, children, ...viewProps }) {
  const isLargeText = useWindowDimensions().fontScale > MAX_NORMAL_FONT_SCALE;
  const width = `${Math.floor(10_000 / (isLargeText ? largeTextColumnCount : columnCount)) / 100}%`;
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
