import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';

/** The scrolling column of one section of the viewer. */
export function ClientSection({ children }) {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.ms, padding: SPACING.md, paddingTop: SPACING.sm },
});
