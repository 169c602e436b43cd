import { watch, type AppStore } from '../../store';
import { deviceChanged } from '../../store/device';
import type { KeyValueStore, Unsubscribe } from '../phone';
import { seal } from './envelope';
import { savedSlices, shelves, type SavedSlice, type Shelf } from './shelves';

/** Listeners answer in bursts, and the cache is the one large value. */
const CACHE_DELAY = 100;

/** Writes each saved slice whenever it changes. */
export const keepSaved = (
  store: AppStore,
  storage: KeyValueStore,
): Unsubscribe[] => {
  const write = (slice: SavedSlice): Promise<void> => {
    const { key, version, personal, toSaved }: Shelf<unknown> = shelves[slice];
    const state = store.getState();
    const customerId = personal && state.session.account?.customerId;
    if (personal && !customerId) {
      return storage.removeItem(key);
    }
    const data = toSaved ? toSaved(state[slice]) : state[slice];
    return storage.setItem(key, seal({ version, customerId, data }));
  };

  const dropCache = () => storage.removeItem(shelves.records.key);

  const unsaved = new Set<SavedSlice>();
  const save = async (slice: SavedSlice): Promise<void> => {
    try {
      // On a full phone the cache gives way to what exists nowhere else.
      await write(slice).catch(() => dropCache().then(() => write(slice)));
      unsaved.delete(slice);
    } catch {
      unsaved.add(slice);
    }
    store.dispatch(deviceChanged({ storageFull: unsaved.size > 0 }));
  };

  // An old cache under a fresh "last updated" time would mislead, so it goes.
  const saveCache = () =>
    Promise.allSettled([write('records').catch(dropCache)]);
  let cacheTimer: ReturnType<typeof setTimeout> | undefined;
  const saveCacheSoon = () => {
    clearTimeout(cacheTimer);
    if (store.getState().session.account) {
      cacheTimer = setTimeout(saveCache, CACHE_DELAY);
    } else {
      saveCache();
    }
  };

  return savedSlices.map(slice =>
    watch(
      store,
      state => state[slice],
      slice === 'records' ? saveCacheSoon : () => save(slice),
    ),
  );
};
