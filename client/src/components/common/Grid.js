import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';

/**
 * Lays `children` out in `columnCount` equal columns, or `largeTextColumnCount` at a large text
 * size (by default one fewer). A child with `flexGrow: 1` fills its row.
 */
export function Grid({
  columnCount,
  largeTextColumnCount = Math.max(1, columnCount - 1),
  children,
  ...viewProps
}) {
  const isLargeText = useIsLargeText();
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
