import { StyleSheet } from 'react-native';
import { SIZES } from '../../constants/theme.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../common/IconButton.js';
import { SYNC_STATUS_ICONS } from './syncStatusIcons.js';
import { SyncStatusSheet } from './SyncStatusSheet.js';

/** A top bar icon that appears only while something is not synced. */
export function SyncIndicator() {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const status = useSyncStatus();
  if (status === 'synced') return null;
  return (
    <IconButton
      icon={SYNC_STATUS_ICONS[status]}
      size={20}
      color={status === 'rejected' ? 'orange' : 'textSecondary'}
      label={t(`sync.status.${status}`)}
      onPress={() => openSheet(SyncStatusSheet)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Takes no width in the bar, so the title stays centred when the icon appears.
  button: { marginLeft: -SIZES.touchTarget },
});
