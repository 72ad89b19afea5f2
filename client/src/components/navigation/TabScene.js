import { useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Fill } from '../common/Fill.js';

/** Hides a tab that is not selected, so that keyboard focus cannot reach its controls. */
export function TabScene({ children }) {
  const { key } = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index].key === key);
  return <Fill style={!isSelected && styles.hidden}>{children}</Fill>;
}

// With `display: none` a list would measure its rows as empty and render all of them. A phone
// ignores `visibility`, and detaches the tab's native view instead.
const styles = StyleSheet.create({ hidden: { visibility: 'hidden' } });
