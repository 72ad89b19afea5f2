import { createContext, useContext } from 'react';
import { useStoreWhileVisible } from './useStoreWhileVisible.js';

// The session state arrives by context, so a screen never sees it end before being unmounted.
export const SessionContext = createContext(null);
export const DiaryContext = createContext(null);

/** Returns the state of the session store. */
export const useSession = () => useContext(SessionContext);

/** Returns the signed-in user, or undefined. */
export const useUser = () => useSession().account?.user;

/** Returns the dieter's open diary (see `openDiary`), or null for anyone else. */
export const useDiary = () => useContext(DiaryContext);

/** Selects from the state of the dieter's replica. */
export const useReplicaState = (selector) =>
  useStoreWhileVisible(useDiary().replica.store, selector);
