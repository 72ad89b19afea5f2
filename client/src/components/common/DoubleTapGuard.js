import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Resolves once a further tap can no longer be the second one of a double tap. */
export const waitForDoubleTapInterval = () =>
  new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));

/**
 * Covers its parent for a moment after `contentKey` changes, so that the second tap of a double tap
 * does not press the control that replaced the first one.
 */
export function DoubleTapGuard({ contentKey }) {
  const [settledKey, setSettledKey] = useState(contentKey);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);
  return settledKey !== contentKey && <View collapsable={false} style={styles.cover} />;
}

const styles = StyleSheet.create({ cover: { position: 'absolute', inset: 0, userSelect: 'none' } });
