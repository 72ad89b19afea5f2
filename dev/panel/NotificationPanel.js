import { toWallClock } from '@tsugimeshi/core';
import { Pressable, Switch, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { panelStyles as styles } from './panelStyles.js';

const VISIBLE_NOTIFICATION_COUNT = 4;

/** Shows the `systemStore` of the browser's notifications: the permission and the next reminders. */
export function NotificationPanel({ store }) {
  const { permission, scheduled } = useStore(store);

  const renderAction = (label, { id, data }, isEatAction) => (
    <Pressable
      role="button"
      aria-label={`${label} (notification)`}
      onPress={() => store.setState({ response: { id, data, isEatAction } })}
    >
      <Text style={styles.action}>{label}</Text>
    </Pressable>
  );

  return (
    <>
      <View style={styles.row}>
        <Text style={styles.text}>Deny notifications ({scheduled.length} scheduled)</Text>
        <Switch
          aria-label="Deny notifications"
          value={permission === 'denied'}
          onValueChange={(isDenied) =>
            store.setState({ permission: isDenied ? 'denied' : 'granted' })
          }
        />
      </View>
      {scheduled.slice(0, VISIBLE_NOTIFICATION_COUNT).map((notification) => (
        <View key={notification.id} style={styles.row}>
          <Text numberOfLines={2} style={[styles.text, styles.fill]}>
            {Object.values(toWallClock(notification.triggerAtMs)).join(' ')}{' '}
            <Text style={styles.strong}>{notification.title}</Text> {notification.body}
          </Text>
          {notification.hasEatAction && renderAction('Ate', notification, true)}
          {renderAction('Open', notification, false)}
        </View>
      ))}
    </>
  );
}
