import { createContext, useContext, useMemo } from 'react';
import { createStore, useStore } from 'zustand';

export const createVisibilityStore = () => createStore(() => ({ isVisible: true }));

/** Holds a store instead of a boolean, so that a change of visibility alone renders nothing. */
export const VisibilityContext = createContext(createVisibilityStore());

/** zustand's `useStore`, except that a hidden component renders a change once it is visible again. */
export function useStoreWhileVisible(store, selector) {
  const visibilityStore = useContext(VisibilityContext);
  const pausableStore = useMemo(() => {
    function subscribe(listener) {
      const notifyIfVisible = () => visibilityStore.getState().isVisible && listener();
      const unsubscribers = [store, visibilityStore].map((api) => api.subscribe(notifyIfVisible));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }
    return { ...store, subscribe };
  }, [store, visibilityStore]);
  return useStore(pausableStore, selector);
}
