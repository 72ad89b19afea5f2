import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDevice, useRuntime } from '../../hooks/useRuntime.js';

/**
 * Reloads the JavaScript runtime after a change of time zone. Hermes caches the zone's offset until
 * then, so `Date` would put logs on the previous zone's date and reminders at its hours. It waits
 * until a tab is in front with no sheet or toast, so that no input or Undo is lost. Renders nothing.
 */
export function TimeZoneReloader() {
  const { services, overlay } = useRuntime();
  const isFocused = useIsFocused();
  const hasOverlay = useStore(overlay.store, ({ sheets, toast }) => Boolean(sheets[0] ?? toast));
  const isStale = useDevice(
    ({ appState, timeZone }) => appState === 'active' && timeZone !== services.launchTimeZone,
  );
  const shouldReload = isStale && isFocused && !hasOverlay;

  useEffect(() => {
    if (shouldReload) services.reloadApp('The time zone changed');
  }, [shouldReload, services]);

  return null;
}
