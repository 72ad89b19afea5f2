/** The Ionicons glyph of each result of `useSyncStatus`. */
export const SYNC_STATUS_ICONS = {
  rejected: 'alert-circle-outline',
  offline: 'cloud-offline-outline',
  retrying: 'sync-outline',
  pending: 'cloud-upload-outline',
  synced: 'cloud-done-outline',
};
