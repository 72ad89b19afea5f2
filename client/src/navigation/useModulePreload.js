import { FlashList } from '@shopify/flash-list';
import { RECORD_SCHEMAS } from '@tsugimeshi/core';
import { useEffect } from 'react';
import { Sheet } from '../components/overlay/Sheet.js';
import { WeightPlot } from '../components/progress/WeightPlot.js';

/** Lets Home's entrance animation finish, and leaves time for a tap between two modules. */
const PRELOAD_INTERVAL_MS = 300;

// With Metro's inline requires, the first read of an import runs its module.
const MODULE_LOADERS = [() => RECORD_SCHEMAS, () => Sheet, () => FlashList, () => WeightPlot];

/** Runs the large libraries that the first taps need after Home has painted, one in each task. */
export function useModulePreload() {
  useEffect(() => {
    const timers = MODULE_LOADERS.map((loadModule, index) =>
      setTimeout(loadModule, (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, []);
}
