import './support/mockPhotoModules.js';
import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createCacheFile, mockImageDecoding } from './support/photoFixtures.js';
import { pressText } from './support/pressElement.js';
import { createTestServices, renderApp, storeDieter, USER } from './support/renderApp.js';

jest.mock('socket.io-client', () => ({
  io: () => ({ on() {}, off: () => ({ disconnect() {} }) }),
}));
jest.useFakeTimers();
const consoleError = jest.spyOn(console, 'error');

const BANANA = { name: 'Banana', kcal: 93, amount: 'normal', quantity: 1, dishId: 'banana' };
const createUsage = (used) => ({ used, limit: 10, period: 'total' });

/** Renders the production app on a server that answers only `replies`, keyed by method and path. */
async function renderWithReplies(replies) {
  axios.defaults.adapter = jest.fn(async ({ method, url }) => {
    const data = replies[`${method} ${url}`];
    if (!data) throw new Error(`No reply is defined for ${method} ${url}`);
    return { status: 200, data };
  });
  // Without a connectivity event the app assumes that it is online.
  const services = { ...createTestServices(), subscribeToConnectivity: () => () => {} };
  await storeDieter(services);
  renderApp(services);
}

test('a photo is read and logged, and its reduced copy is deleted', async () => {
  mockImageDecoding();
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri: createCacheFile().uri, width: 640, height: 480 }],
  });
  await renderWithReplies({
    'post /ai/photo': {
      items: [{ ...BANANA, match: 'exact', alternatives: [] }],
      quotaUsage: createUsage(1),
    },
  });

  for (const text of [
    'Add what I ate',
    'Photo',
    'Choose from library',
    'Read this photo',
    'Log · 93 kcal',
  ]) {
    await pressText(text);
  }
  expect(await screen.findByLabelText(/^Lunch, Eaten/)).toBeOnTheScreen();
  expect(Paths.cache.list()).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});

test('the production Billing has no checkout and sends a premium code as the receipt', async () => {
  await renderWithReplies({
    'get /account': { user: USER, aiUsage: createUsage(10) },
    'patch /account': { user: USER, aiUsage: createUsage(10) },
    'post /entitlement': { premium: true, expiresAt: '2027-02-06T12:00:00.000Z' },
  });

  for (const text of ['Add what I ate', 'Write', 'See Premium']) await pressText(text);
  await screen.findByText('Restore purchase');
  expect(screen.queryByText('Start Premium')).toBeNull();
  await pressText('Enter a premium code');
  fireEvent.changeText(await screen.findByLabelText('Premium code'), 'ABCD-EFGH');
  await pressText('Redeem');

  expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
  expect(axios.defaults.adapter).toHaveBeenCalledWith(
    expect.objectContaining({ data: '{"receipt":"ABCD-EFGH"}' }),
  );
});
