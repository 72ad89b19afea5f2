import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useListEndPadding } from '../../hooks/useListEndPadding.js';

/** The scrolling column of one section of the viewer. */
export function ClientSection({ children }) {
  const endPadding = useListEndPadding();
  return <ScrollView contentContainerStyle={[styles.content, endPadding]}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.ms, padding: SPACING.md, paddingTop: SPACING.sm },
});
