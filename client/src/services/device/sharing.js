import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { resetSharingDirectory } from './fileStore.js';

const UTIS_BY_MIME_TYPE = { 'image/jpeg': 'public.jpeg', 'application/zip': 'public.zip-archive' };

async function downloadFile(uri, file, headers) {
  try {
    await File.downloadFileAsync(uri, file, { headers });
  } catch (cause) {
    throw Object.assign(new Error(`Download of ${uri} failed`, { cause }), { code: 'network' });
  }
}

/** Opens the system's share sheet. */
export const sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  /**
   * Shares a copy, named `fileName`, of the local file at `uri`. With `headers`, `uri` is a URL
   * that is downloaded first; a failed download rejects with code `network`.
   */
  async shareFile({ uri, headers, fileName, mimeType }) {
    // The copy stays until the next call: on Android the receiver reads it after the sheet closes.
    const file = new File(resetSharingDirectory(), fileName);
    if (headers) await downloadFile(uri, file, headers);
    else await new File(uri).copy(file);
    await shareAsync(file.uri, { mimeType, UTI: UTIS_BY_MIME_TYPE[mimeType] });
  },
};
