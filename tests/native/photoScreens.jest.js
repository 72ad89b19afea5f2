import './support/mockPhotoModules.js';
import { screen, waitFor } from '@testing-library/react-native';
import { Photo } from '@tsugimeshi/client/src/components/photos/Photo.js';
import { DiaryContext, SessionContext } from '@tsugimeshi/client/src/hooks/useSession.js';
import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { createCacheFile, mockImageDecoding } from './support/photoFixtures.js';
import { pressElement, pressText } from './support/pressElement.js';
import {
  createTestServices,
  renderApp,
  renderWithProviders,
  storeDieter,
  USER,
} from './support/renderApp.js';

jest.useFakeTimers();
const consoleError = jest.spyOn(console, 'error');

test('a library photo is saved after a refusal, opens in the viewer and leaves no cached copy', async () => {
  const services = createTestServices();
  await storeDieter(services);
  mockImageDecoding();
  const exif = { DateTimeOriginal: '2027:01:07 08:00:00' };
  launchImageLibraryAsync
    .mockRejectedValueOnce({ code: 'ERR_MISSING_PHOTO_LIBRARY_PERMISSION' })
    .mockResolvedValueOnce({
      assets: [{ uri: createCacheFile().uri, width: 640, height: 480, exif }],
    });
  renderApp(services);

  await pressText('Add what I ate');
  await pressText('Photo');
  await pressText('Choose from library');
  await pressText('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await pressText('Choose from library');
  await pressText('Save photo');
  await pressElement(await screen.findByLabelText(/^Breakfast, Eaten/));
  await pressElement(await screen.findByLabelText('Photo 1 of 1'));
  expect(await screen.findByText('Share')).toBeOnTheScreen();

  expect(await services.fileStore.openPhotoDirectory(USER.id).listFileNames()).toHaveLength(1);
  expect(Paths.cache.list()).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});

const DIARY_WITHOUT_FILES = { photoStore: { findPhoto: async () => null } };

test.each([
  ["a dieter's meal photo", 'memory-disk', DIARY_WITHOUT_FILES, false],
  ["a dieter's body photo", 'none', DIARY_WITHOUT_FILES, true],
  ["a client's photo on a professional's phone", 'memory', null, false],
])('%s loads with the token and cache policy %s', async (_, cachePolicy, diary, isPrivate) => {
  renderWithProviders(
    <SessionContext value={{ token: 'test-token' }}>
      <DiaryContext value={diary}>
        <Photo photoKey="key" isPrivate={isPrivate} />
      </DiaryContext>
    </SessionContext>,
  );
  const source = {
    uri: 'https://api.invalid/media/key?size=thumbnail',
    headers: { Authorization: 'Bearer test-token' },
  };
  const image = await waitFor(() => screen.UNSAFE_getByType(Image));
  expect(image.props).toMatchObject({ source, cachePolicy });
});
