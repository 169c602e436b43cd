/** Every reason the server can refuse with, and the callable status it rides on. */
export const reasonStatus = {
  'invalid-input': 'invalid-argument',
  'not-found': 'not-found',
  'not-allowed': 'permission-denied',
  'not-signed-in': 'unauthenticated',
  'sign-in-ended': 'unauthenticated',
  suspended: 'permission-denied',
  'rate-limited': 'resource-exhausted',
  unavailable: 'unavailable',
  'not-registered': 'not-found',
  'resend-too-soon': 'resource-exhausted',
  'wrong-code': 'invalid-argument',
  'code-expired': 'failed-precondition',
  locked: 'resource-exhausted',
  'already-paid': 'failed-precondition',
  'bill-void': 'failed-precondition',
  'method-unavailable': 'failed-precondition',
  'order-closed': 'failed-precondition',
  'price-expired': 'failed-precondition',
  'not-offered': 'failed-precondition',
  'no-router': 'failed-precondition',
  'router-offline': 'failed-precondition',
  'job-running': 'failed-precondition',
  'photo-too-large': 'invalid-argument',
  'photo-unreadable': 'invalid-argument',
  'photo-gone': 'failed-precondition',
  'ticket-closed': 'failed-precondition',
  'already-subscriber': 'already-exists',
  'nothing-overdue': 'failed-precondition',
  conflict: 'failed-precondition',
} as const;

export type Reason = keyof typeof reasonStatus;

export interface RefusalDetails {
  reason: Reason;
  retryAfterSeconds?: number;
  attemptsLeft?: number;
  field?: string;
}
