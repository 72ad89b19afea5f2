import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

function rethrowPickerError(error) {
  if (!/PERMISSION/.test(error.code)) throw error;
  const message = 'Access to the photo library was denied';
  throw Object.assign(new Error(message, { cause: error }), { code: 'permission_denied' });
}

/** The system's photo picker. It grants access to the chosen photos only, without a prompt. */
export const photoPicker = {
  /**
   * Resolves to temporary copies of the chosen photos, `{uri, width, height, dateTimeOriginal}`, or
   * to [] if the user cancels. Rejects with code `permission_denied` if the system refuses.
   */
  async pickPhotos({ maxCount }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      exif: true,
      // Together these copy each file without decoding it; `preparePhoto` does that once.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      shouldDownloadFromNetwork: true,
    }).catch(rethrowPickerError);

    return (assets ?? []).map(({ uri, width, height, exif }) => ({
      uri,
      width,
      height,
      dateTimeOriginal: exif?.DateTimeOriginal,
    }));
  },
};
