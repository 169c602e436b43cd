import type { RootState } from '../../store';
import type { KeyValueStore } from '../phone';
import { unseal } from './envelope';
import { savedSlices, shelves, type SavedSlice, type Shelf } from './shelves';

const readShelf = async (storage: KeyValueStore, slice: SavedSlice) => {
  const { key, version, fromSaved }: Shelf<unknown> = shelves[slice];
  const { customerId, data } = unseal(
    (await storage.getItem(key)) ?? '',
    version,
  );
  return { slice, customerId, state: fromSaved?.(data) ?? data };
};

/** What is missing, damaged or of an unknown version starts empty, by itself. */
export const restoreState = async (
  storage: KeyValueStore,
): Promise<Partial<RootState>> => {
  const results = await Promise.allSettled(
    savedSlices.map(slice => readShelf(storage, slice)),
  );
  const restored: Partial<RootState> = {};
  for (const result of results) {
    if (result.status === 'fulfilled') {
      const { slice, customerId, state } = result.value;
      const { key, personal } = shelves[slice];
      if (
        !personal ||
        (customerId && customerId === restored.session?.account?.customerId)
      ) {
        Object.assign(restored, { [slice]: state });
      } else {
        // Left by a sign-out that was cut short.
        await Promise.allSettled([storage.removeItem(key)]);
      }
    }
  }
  return restored;
};
