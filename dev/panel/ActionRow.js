import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { panelStyles as styles } from './panelStyles.js';

/** A `title` and a button for each of `values`. It shows how the last `onPress(value)` ended. */
export function ActionRow({ title, values, onPress }) {
  const [outcome, setOutcome] = useState('');
  const handlePress = (value) =>
    onPress(value).then(
      () => setOutcome(`${value} ✓`),
      (error) => setOutcome(error.message),
    );

  return (
    <View style={styles.row}>
      <Text style={[styles.text, styles.fill]}>
        {title} <Text style={styles.strong}>{outcome}</Text>
      </Text>
      {values.map((value) => (
        <Pressable
          key={value}
          role="button"
          aria-label={`${title} ${value}`}
          onPress={() => handlePress(value)}
        >
          <Text style={styles.action}>{value}</Text>
        </Pressable>
      ))}
    </View>
  );
}
