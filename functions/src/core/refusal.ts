import { HttpsError } from 'firebase-functions/https';
import { reasonStatus } from '../../../domain/reasons';
import type { Reason, RefusalDetails } from '../../../domain/reasons';

/** The app words `reason` itself; `message` is for whoever reads the raw reply. */
export const refusal = (
  reason: Reason,
  {
    message = reason,
    ...details
  }: Omit<RefusalDetails, 'reason'> & { message?: string } = {},
): HttpsError =>
  new HttpsError(reasonStatus[reason], message, { reason, ...details });

const LONGEST_MESSAGE = 300;

export const invalid = (field: string, problem: string): HttpsError =>
  refusal('invalid-input', {
    field,
    message: `${field}: ${problem}`.slice(0, LONGEST_MESSAGE),
  });

export const found = <T>(record: T | undefined, field: string): T => {
  if (record === undefined) {
    throw refusal('not-found', { field, message: `${field}: not found` });
  }
  return record;
};

/** Another subscriber's record is refused exactly like one that does not exist. */
export const owned = <T extends { customerId: string }>(
  record: T | undefined,
  customerId: string,
  field: string,
): T => found(record?.customerId === customerId ? record : undefined, field);
