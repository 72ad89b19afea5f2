import { reloadAppAsync } from 'expo';

/**
 * Reloads the JavaScript runtime when the app returns to the foreground in another time zone.
 * Hermes caches the zone's offset until then, so `Date` would put logs on the previous zone's date
 * and reminders at its hours. Returns the unsubscriber.
 */
export function reloadOnTimeZoneChange({ getTimeZone, subscribeToAppState }) {
  const launchTimeZone = getTimeZone();
  return subscribeToAppState((appState) => {
    if (appState === 'active' && getTimeZone() !== launchTimeZone) {
      reloadAppAsync('The time zone changed');
    }
  });
}
