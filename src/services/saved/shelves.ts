import { z } from 'zod/v3';
import type { RootState } from '../../store';
import { afterRestart } from '../../store/unsent';
import { cacheFormat, cacheOf } from './cache';
import {
  clockFormat,
  installationFormat,
  preferencesFormat,
  sessionFormat,
  unsentFormat,
} from './formats';

export const FORMAT_VERSION = 1;

export type SavedSlice = Exclude<keyof RootState, 'device'>;

/** How one slice of the store is kept under one storage key. */
export interface Shelf<State> {
  key: string;
  format: z.ZodType<State, z.ZodTypeDef, unknown>;
  toSaved?(state: State): unknown;
  /** It belongs to the signed-in subscriber, and goes when they do. */
  personal?: true;
}

export const shelves: { [Slice in SavedSlice]: Shelf<RootState[Slice]> } = {
  session: { key: 'kunang.session', format: sessionFormat },
  preferences: { key: 'kunang.preferences', format: preferencesFormat },
  clock: { key: 'kunang.clock', format: clockFormat },
  installation: { key: 'kunang.installation', format: installationFormat },
  unsent: {
    key: 'kunang.unsent',
    format: unsentFormat.transform(afterRestart),
    personal: true,
  },
  records: {
    key: 'kunang.cache',
    format: cacheFormat,
    toSaved: cacheOf,
    personal: true,
  },
};

export const savedSlices = Object.keys(shelves) as SavedSlice[];

export const envelopeFormat = z.object({
  version: z.literal(FORMAT_VERSION),
  customerId: z.string().optional(),
  data: z.unknown(),
});
