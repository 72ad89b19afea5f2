import { StyleSheet, View } from 'react-native';

/** Takes the free space of its parent; siblings of this type share it equally. */
export function Fill({ style, ...viewProps }) {
  return <View style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
