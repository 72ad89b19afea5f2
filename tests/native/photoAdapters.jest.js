import './support/mockPhotoModules.js';
import { createMediaApi } from '@tsugimeshi/client/src/services/api/mediaApi.js';
import { camera } from '@tsugimeshi/client/src/services/device/camera.js';
import { deviceLock } from '@tsugimeshi/client/src/services/device/deviceLock.js';
import { fileStore } from '@tsugimeshi/client/src/services/device/fileStore.js';
import { photoPicker } from '@tsugimeshi/client/src/services/device/photoPicker.js';
import { preparePhoto } from '@tsugimeshi/client/src/services/device/preparePhoto.js';
import { sharing } from '@tsugimeshi/client/src/services/device/sharing.js';
import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { createCacheFile, mockImageDecoding } from './support/photoFixtures.js';

describe('photoPicker', () => {
  test('asks for unconverted images with EXIF and returns their capture times', async () => {
    const asset = { uri: 'file:///cache/a.heic', width: 3024, height: 4032 };
    const exif = {
      DateTimeOriginal: '2027:01:05 08:00:00',
      DateTime: '2027:01:06 20:00:00',
      GPSLatitude: 35,
    };
    launchImageLibraryAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [
        { ...asset, exif },
        { ...asset, exif: null },
      ],
    });

    expect(await photoPicker.pickPhotos({ maxCount: 100 })).toEqual([
      { ...asset, dateTimeOriginal: '2027:01:05 08:00:00' },
      asset,
    ]);
    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 100,
      exif: true,
      quality: 1,
      preferredAssetRepresentationMode: 'current',
      shouldDownloadFromNetwork: true,
    });
  });

  test('a cancelled single choice returns no photos', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await photoPicker.pickPhotos({ maxCount: 1 })).toEqual([]);
    expect(launchImageLibraryAsync.mock.lastCall[0].allowsMultipleSelection).toBe(false);
  });

  test('a permission error has the code permission_denied', async () => {
    launchImageLibraryAsync.mockRejectedValueOnce({ code: 'ERR_MISSING_PHOTO_LIBRARY_PERMISSION' });
    await expect(photoPicker.pickPhotos({ maxCount: 1 })).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });
});

describe('camera', () => {
  test.each([true, false])('requestPermission resolves to granted: %s', async (granted) => {
    jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValueOnce({ granted });
    expect(await camera.requestPermission()).toBe(granted);
  });

  test('takePhoto asks for a processed picture without EXIF', async () => {
    const picture = { uri: 'file:///cache/Camera/a.jpg', width: 3024, height: 4032 };
    const cameraView = { takePictureAsync: jest.fn(async () => ({ ...picture, format: 'jpg' })) };
    expect(await camera.takePhoto(cameraView)).toEqual(picture);
    expect(cameraView.takePictureAsync).toHaveBeenCalledWith({ quality: 0.9 });
  });
});

describe('preparePhoto', () => {
  test.each([
    [4032, 3024, [[{ width: 2048 }]]],
    [3024, 4032, [[{ height: 2048 }]]],
    [2048, 1536, []],
  ])('saves a %i × %i image as a JPEG of at most 2048 px', async (width, height, resizeCalls) => {
    const { context, images } = mockImageDecoding({ width, height });
    expect(new File(await preparePhoto('file:///cache/a.heic')).exists).toBe(true);
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///cache/a.heic');
    expect(context.resize.mock.calls).toEqual(resizeCalls);
    expect(images.at(-1).saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    [context, ...images].forEach(({ release }) => expect(release).toHaveBeenCalledTimes(1));
  });

  test('releases the context if the file cannot be decoded', async () => {
    const { context } = mockImageDecoding();
    context.renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));
    await expect(preparePhoto('file:///cache/text.jpg')).rejects.toThrow('Could not load');
    expect(context.release).toHaveBeenCalled();
  });
});

describe('fileStore', () => {
  test("keeps each user's photos in a directory of their own under the documents", async () => {
    const [directory, otherDirectory] = ['user-1', 'user-2'].map(fileStore.openPhotoDirectory);
    const source = createCacheFile('pixels');
    await directory.copyFile(source.uri, 'a.jpg');
    await directory.copyFile(source.uri, 'b.jpg');
    await otherDirectory.copyFile(source.uri, 'c.jpg');
    fileStore.deleteTemporaryFile(source.uri);

    const uri = await directory.findFileUri('a.jpg');
    expect(uri).toBe(`${Paths.document.uri}photos/user-1/a.jpg`);
    expect(Buffer.from(await fileStore.readBytes(uri)).toString()).toBe('pixels');
    expect(source.exists).toBe(false);
    expect(await otherDirectory.findFileUri('a.jpg')).toBeNull();

    await directory.deleteFile('a.jpg');
    expect(await directory.listFileNames()).toEqual(['b.jpg']);
    await directory.deleteAllFiles();
    expect(await directory.listFileNames()).toEqual([]);
    expect(await otherDirectory.listFileNames()).toEqual(['c.jpg']);
  });

  test("an upload holds React Native's {uri, name, type} file part", async () => {
    const append = jest.spyOn(FormData.prototype, 'append');
    const photo = { photoKey: 'key', purpose: 'meal', uri: 'file:///photos/a.jpg' };
    await createMediaApi({ postForm: jest.fn() }, fileStore).uploadPhoto(photo);
    expect(append.mock.calls).toEqual([
      ['photoKey', 'key'],
      ['purpose', 'meal'],
      ['file', { uri: photo.uri, name: 'photo.jpg', type: 'image/jpeg' }],
    ]);
  });

  test('clearCaches erases the image caches and the shared copy', async () => {
    const spies = ['clearDiskCache', 'clearMemoryCache'].map((name) =>
      jest.spyOn(Image, name).mockResolvedValue(true),
    );
    await sharing.shareFile({
      uri: createCacheFile().uri,
      fileName: 'a.jpg',
      mimeType: 'image/jpeg',
    });
    await fileStore.clearCaches();
    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
    spies.forEach((spy) => expect(spy).toHaveBeenCalled());
  });
});

describe('sharing', () => {
  const archive = {
    uri: 'https://api.invalid/account/export',
    headers: { Authorization: 'Bearer test-token' },
    fileName: 'export.zip',
    mimeType: 'application/zip',
  };

  test('shareText opens the share sheet with a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
    await sharing.shareText('Eggs\nRice');
    expect(share).toHaveBeenCalledWith({ message: 'Eggs\nRice' });
  });

  test('shareFile shares a named copy of a local file, also under a name used before', async () => {
    for (const content of ['first', 'second']) {
      const source = createCacheFile(content);
      await sharing.shareFile({ uri: source.uri, fileName: 'lunch.jpg', mimeType: 'image/jpeg' });
      const sharedUri = `${Paths.cache.uri}sharing/lunch.jpg`;
      expect(shareAsync).toHaveBeenLastCalledWith(sharedUri, {
        mimeType: 'image/jpeg',
        UTI: 'public.jpeg',
      });
      expect(await new File(sharedUri).text()).toBe(content);
      expect(source.exists).toBe(true);
    }
  });

  test('shareFile downloads a URL with its headers and shares the local file', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');
    await sharing.shareFile(archive);
    const [url, destination, options] = download.mock.lastCall;
    expect([url, options]).toEqual([archive.uri, { headers: archive.headers }]);
    expect(shareAsync).toHaveBeenCalledWith(destination.uri, {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
    });
  });

  test('a failed download shares nothing', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('status 404'));
    await expect(sharing.shareFile(archive)).rejects.toMatchObject({ code: 'network' });
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('deviceLock', () => {
  const options = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

  test.each([
    [{ success: true }, 'authenticated'],
    [{ success: false, error: 'user_cancel' }, 'refused'],
  ])('a phone with only a passcode maps %j to %s', async (result, expected) => {
    getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.SECRET);
    authenticateAsync.mockResolvedValueOnce(result);
    expect(await deviceLock.authenticate(options)).toBe(expected);
    expect(authenticateAsync).toHaveBeenCalledWith(options);
  });

  test('a phone without a screen lock is not prompted', async () => {
    getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.NONE);
    expect(await deviceLock.authenticate(options)).toBe('notEnrolled');
    expect(authenticateAsync).not.toHaveBeenCalled();
  });

  test("hides the app switcher's snapshot with the platform's own call", async () => {
    const [hide, show] = Platform.select({
      android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
      ios: [
        ScreenCapture.enableAppSwitcherProtectionAsync,
        ScreenCapture.disableAppSwitcherProtectionAsync,
      ],
    });
    await deviceLock.setHiddenInAppSwitcher(true);
    expect(hide.mock.calls).toEqual([Platform.select({ android: [], ios: [1] })]);
    expect(show).not.toHaveBeenCalled();
    await deviceLock.setHiddenInAppSwitcher(false);
    expect(show).toHaveBeenCalledWith();
  });
});
