import { useState } from 'react';
import { Pressable, Switch, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { BillingPanel } from './BillingPanel.js';
import { LoginPanel } from './LoginPanel.js';
import { NotificationPanel } from './NotificationPanel.js';
import { panelStyles as styles } from './panelStyles.js';
import { SamplePhotoPanel } from './SamplePhotoPanel.js';

/** Shows the test logins and the mailed code while signed out, and a tab with switches after that. */
export function DevPanel({ services, store }) {
  const notificationStore = services.notifications.systemStore;
  const { isSignedOut, isOfflineSimulated } = useStore(store);
  const [isOpen, setIsOpen] = useState(false);

  if (isSignedOut) return <LoginPanel apiUrl={services.apiUrl} />;
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.tab}
      >
        <Text style={styles.tabText}>{'D\nE\nV'}</Text>
      </Pressable>
      {isOpen && (
        <View style={styles.panel}>
          <View style={styles.row}>
            <Text style={styles.text}>Simulate offline</Text>
            <Switch
              aria-label="Simulate offline"
              value={isOfflineSimulated}
              onValueChange={(value) => store.setState({ isOfflineSimulated: value })}
            />
          </View>
          <SamplePhotoPanel services={services} />
          <BillingPanel services={services} />
          {notificationStore && <NotificationPanel store={notificationStore} />}
        </View>
      )}
    </>
  );
}
