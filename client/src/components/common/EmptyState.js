import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { AppText } from './AppText.js';
import { IconBadge } from './IconBadge.js';

/** Says why there is nothing to show. `children` are the actions that the user can take next. */
export function EmptyState({ icon, accent, title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <IconBadge icon={icon} accent={accent} size={64} isRound />
      </View>
      <AppText variant="section" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textOnBackground" align="center">
          {message}
        </AppText>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: SPACING.md },
  badge: { alignSelf: 'center', marginBottom: SPACING.xs },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
