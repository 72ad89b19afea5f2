import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStoreWhileVisible } from './useStoreWhileVisible.js';

export const RuntimeContext = createContext(null);

/** Returns the object from `createRuntime`. */
export const useRuntime = () => useContext(RuntimeContext);

/** Returns the services that the entry point handed in. */
export const useServices = () => useRuntime().services;

/** Returns the sheet, side panel and toast actions. */
export const useOverlay = () => useRuntime().overlay;

export const usePreferences = (selector) => useStore(useRuntime().preferences.store, selector);

export const useDevice = (selector) => useStoreWhileVisible(useRuntime().device.store, selector);

export const useIsOnline = () => useDevice((state) => state.isOnline);

/** Returns the current diary date. It changes at midnight and on return to the foreground. */
export const useToday = () => useDevice((state) => state.date);

/** Returns the wall clock as `{date, time}`. It changes each minute. */
export const useNow = () => useDevice(useShallow(({ date, time }) => ({ date, time })));
