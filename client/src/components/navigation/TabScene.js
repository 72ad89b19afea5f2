import { useNavigationState, useRoute } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createVisibilityStore, VisibilityContext } from '../../hooks/useStoreWhileVisible.js';
import { Fill } from '../common/Fill.js';

/**
 * Hides a tab that is not selected, so that keyboard focus cannot reach its controls, and changes to
 * the records and the clock do not render it.
 */
export function TabScene({ children }) {
  const { key } = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index].key === key);
  const [visibilityStore] = useState(createVisibilityStore);
  useLayoutEffect(() => {
    visibilityStore.setState({ isVisible: isSelected });
  }, [visibilityStore, isSelected]);

  return (
    <Fill style={!isSelected && styles.hidden}>
      <VisibilityContext value={visibilityStore}>{children}</VisibilityContext>
    </Fill>
  );
}

// With `display: none` a list would measure its rows as empty and render all of them. A phone
// ignores `visibility`, and detaches the tab's native view instead.
const styles = StyleSheet.create({ hidden: { visibility: 'hidden' } });
