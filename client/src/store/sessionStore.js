import { normalizeCode, normalizeEmail } from '@tsugimeshi/core';
import { createStore } from 'zustand/vanilla';
import { createAccountApi } from '../services/api/accountApi.js';
import { createAuthApi } from '../services/api/authApi.js';
import { createMutex } from '../sync/mutex.js';
import { createUserStorage } from '../sync/userStorage.js';
import { openDiary } from './diary.js';

const SESSION_KEY = 'session';

const NO_SESSION = { token: null, signInId: null, account: null, userStorage: null, diary: null };

/**
 * Returns the session store and its actions. The state is `{status, endReason, token, account,
 * userStorage, diary}`: `status` is `restoring`, `signedOut` or `signedIn`; `account` is the last
 * known reply of GET /account; `diary` exists for a dieter only.
 */
export function createSessionStore({ services, device, http }) {
  const { storage, fileStore, tokenStore, createUuid, getTimeZone } = services;
  const authApi = createAuthApi(http);
  const accountApi = createAccountApi(http);
  const store = createStore(() => ({ ...NO_SESSION, status: 'restoring', endReason: null }));
  const runExclusive = createMutex();

  const saveSession = ({ signInId, account }) =>
    storage.setItem(SESSION_KEY, JSON.stringify({ signInId, account }));

  /** Resolves to the saved session, or to null if there is none or it is malformed. */
  async function readSession() {
    const json = await storage.getItem(SESSION_KEY);
    try {
      const { signInId, account } = JSON.parse(json);
      return signInId && account.user.id ? { signInId, account } : null;
    } catch {
      return null;
    }
  }

  /** Publishes the session, opening or closing the diary if the role requires it. */
  async function activateSession({ token, signInId, account }) {
    const { diary: openedDiary, userStorage: openedStorage } = store.getState();
    const userId = account.user.id;
    const userStorage = openedStorage ?? createUserStorage(storage, userId);
    store.setState({ token });
    const diary =
      account.user.role === 'dieter'
        ? (openedDiary ??
          (await openDiary({ services, device, http, userId, userStorage, signInId })))
        : null;
    store.setState({ status: 'signedIn', endReason: null, signInId, account, userStorage, diary });
    if (!diary) await openedDiary?.close();
  }

  async function eraseUserData({ account, userStorage }) {
    await userStorage.clear();
    await fileStore.openPhotoDirectory(account.user.id).deleteAllFiles();
    await fileStore.clearCaches();
  }

  /** Ends the session. The user's records and queue stay, unless the account was deleted. */
  const endSession = (endReason) =>
    runExclusive(async () => {
      const { status, account, diary, userStorage } = store.getState();
      if (status !== 'signedIn') return;
      store.setState({ ...NO_SESSION, status: 'signedOut', endReason });
      await diary?.close();
      // Erased before the session is forgotten, so that an interrupted erasure is repeated.
      if (endReason === 'account_deleted') await eraseUserData({ account, userStorage });
      await storage.removeItem(SESSION_KEY);
      await tokenStore.deleteToken();
    });

  /** Stores the account that `request` resolves to, unless the session ended meanwhile. */
  async function applyAccountReply(request) {
    const { token, signInId } = store.getState();
    const account = await request;
    await runExclusive(async () => {
      const state = store.getState();
      if (state.token !== token || JSON.stringify(state.account) === JSON.stringify(account))
        return;
      await activateSession({ token, signInId, account });
      await saveSession({ signInId, account });
    });
  }

  return {
    store,
    endSession,

    restoreSession: () =>
      runExclusive(async () => {
        const [session, token] = await Promise.all([readSession(), tokenStore.readToken()]);
        // The Keychain can keep a token across a reinstall, so both halves are required.
        if (session && token) await activateSession({ ...session, token });
        else store.setState({ status: 'signedOut' });
      }),

    /** Closes the diary and keeps the saved session, for a later `restoreSession`. */
    suspendSession: () =>
      runExclusive(async () => {
        const { diary } = store.getState();
        store.setState(store.getInitialState());
        await diary?.close();
      }),

    requestSignInCode: ({ email, language }) =>
      authApi.requestCode({ email: normalizeEmail(email), language }),

    async signIn({ email, code }) {
      const { token, user } = await authApi.verifyCode({
        email: normalizeEmail(email),
        code: normalizeCode(code),
        timeZone: getTimeZone(),
      });
      await runExclusive(async () => {
        const session = { token, signInId: createUuid(), account: { user } };
        // Removed first, so that an interruption cannot pair this token with another user's diary.
        await storage.removeItem(SESSION_KEY);
        await tokenStore.writeToken(token);
        await saveSession(session);
        await activateSession(session);
      });
    },

    async signOut() {
      // Offline, the token is only deleted from the phone.
      authApi.revokeSession(store.getState().token).catch(() => {});
      await endSession(null);
    },

    refreshAccount: () => applyAccountReply(accountApi.fetchAccount()),

    /** Stores `fields` of the account, or a promise of them, that another route has reported. */
    mergeAccount: (fields) =>
      applyAccountReply(
        Promise.resolve(fields).then((values) => ({ ...store.getState().account, ...values })),
      ),

    /** Changes `fields` of the user: `role`, `displayName`, `language` or `timeZone`. */
    updateAccount: (fields) => applyAccountReply(accountApi.updateAccount(fields)),

    async deleteAccount() {
      await accountApi.deleteAccount();
      await endSession('account_deleted');
    },
  };
}
