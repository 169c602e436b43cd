import type { FailureDetails } from '../services/failure';

/** Where a screen's content stands. Saved data counts as ready. */
export interface Source {
  state: 'loading' | 'offline' | 'failed' | 'ready';
  failure?: FailureDetails | null;
  retry(): void;
}

export interface Paged extends Source {
  hasMore?: boolean;
  loadMore?(): void;
}

export const sourceState = (
  ready: boolean,
  online: boolean,
  failed: boolean,
): Source['state'] => {
  if (ready) {
    return 'ready';
  }
  if (!online) {
    return 'offline';
  }
  return failed ? 'failed' : 'loading';
};
