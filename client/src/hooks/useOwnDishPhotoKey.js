import { useStore } from 'zustand';
import { flattenShards, selectShards } from '../sync/selectRecords.js';
import { useRuntime } from './useRuntime.js';
import { useDiary } from './useSession.js';

const photoKeyIndexes = new WeakMap();

/** Every picture on screen runs this selector, so the index is built once for each dish change. */
function selectDishPhotoKey(state, dishId) {
  const dishShards = state.records.dish;
  if (!dishShards) return undefined;
  if (!photoKeyIndexes.has(dishShards)) {
    const dishes = flattenShards(selectShards(state, 'dish'));
    photoKeyIndexes.set(dishShards, new Map(dishes.map((dish) => [dish.id, dish.photoKey])));
  }
  return photoKeyIndexes.get(dishShards).get(dishId);
}

/** Returns the photo key of the stored dish `dishId`, if any. A professional has no dishes. */
export function useOwnDishPhotoKey(dishId) {
  const diary = useDiary();
  const { session } = useRuntime();
  return useStore(diary?.replica.store ?? session.store, (state) =>
    diary ? selectDishPhotoKey(state, dishId) : undefined,
  );
}
