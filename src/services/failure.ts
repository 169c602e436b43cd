import type { Reason, RefusalDetails } from '../../domain/reasons';

/** `network` means that no reply came, so the action may or may not have run. */
export type FailureReason = Reason | 'network';

export interface FailureDetails extends Omit<RefusalDetails, 'reason'> {
  reason: FailureReason;
}

export class Failure extends Error {
  constructor(readonly details: FailureDetails) {
    super(details.reason);
  }
}

export const detailsOf = (error: unknown): FailureDetails =>
  error instanceof Failure ? error.details : { reason: 'network' };
