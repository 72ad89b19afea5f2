import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';

/** A horizontal, vertically centred layout. `gap` is a key of `SPACING`. */
export function Row({ gap = 'sm', isWrapping, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, { gap: SPACING[gap] }, isWrapping && styles.wrapping, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
