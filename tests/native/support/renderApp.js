import { render } from '@testing-library/react-native';
import { App } from '@tsugimeshi/client/src/App.js';
import { AppProviders } from '@tsugimeshi/client/src/AppProviders.js';
import { OverlayHost } from '@tsugimeshi/client/src/components/overlay/OverlayHost.js';
import { createDeviceServices } from '@tsugimeshi/client/src/services/createDeviceServices.js';
import { createRuntime } from '@tsugimeshi/client/src/store/runtime.js';
import { openReplica } from '@tsugimeshi/client/src/sync/replica.js';
import { createUserStorage } from '@tsugimeshi/client/src/sync/userStorage.js';
import { fromWallClock, putRecord } from '@tsugimeshi/core';
import { createSampleProfile } from '../../../dev/server/seed/generateHistory.js';

export const TODAY = '2027-01-07';
export const USER = {
  id: 'user-1',
  role: 'dieter',
  email: 'mika@example.com',
  displayName: 'Mika',
};
const SIGN_IN_ID = 'initial';

/** Returns the production services, with the clock stopped at 11:00 on `TODAY`. */
export const createTestServices = () => ({
  ...createDeviceServices({ apiUrl: 'https://api.invalid' }),
  getNowMs: () => fromWallClock(TODAY, '11:00').getTime(),
});

/** Opens the diary of `USER` as the storage of `services` holds it. */
export const openStoredDiary = ({ storage, getNowMs, createUuid }) =>
  openReplica({
    userStorage: createUserStorage(storage, USER.id),
    signInId: SIGN_IN_ID,
    getNowMs,
    createUuid,
    syncApi: {
      pushChanges: async () => ({ rejected: [], missingPhotoKeys: [], serverTime: getNowMs() }),
      pullChanges: async (cursor) => ({
        changes: [],
        cursor,
        hasMore: false,
        serverTime: getNowMs(),
      }),
    },
  });

/** Stores a session of `USER` and a synced diary: a profile with the `profile` fields, and `mutations`. */
export async function storeDieter(services, { profile, mutations = [] } = {}) {
  const session = { signInId: SIGN_IN_ID, account: { user: USER } };
  await services.storage.setItem('session', JSON.stringify(session));
  await services.tokenStore.writeToken('test-token');
  const replica = await openStoredDiary(services);
  await replica.commit([putRecord('profile', createSampleProfile(TODAY, profile)), ...mutations]);
  await replica.sync();
  await replica.close();
}

/** Renders the whole app on `services`. */
export const renderApp = (services = createTestServices()) => render(<App services={services} />);

/** Renders `element` alone, with the app's runtime, theme, translator and sheets. */
export const renderWithProviders = (element, services = createTestServices()) =>
  render(
    <AppProviders runtime={createRuntime(services)}>
      <OverlayHost>{element}</OverlayHost>
    </AppProviders>,
  );
