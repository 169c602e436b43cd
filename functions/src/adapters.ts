import type { Adapters } from './ports';

/** Where a provider plugs in its own vendors. See docs/going-live.md. */
export const adapters: Adapters = {};

/** Secret Manager names that the adapters read from `process.env`. */
export const adapterSecrets: string[] = [];
