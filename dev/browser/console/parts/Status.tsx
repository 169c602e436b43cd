import type { Tone } from '../../../../src/theme/colors';
import { inWords } from '../words';

const STATUSES: Partial<Record<Tone, string[]>> = {
  success: ['active', 'paid', 'sent', 'resolved', 'installed'],
  danger: ['suspended', 'terminated', 'overdue', 'retrying', 'rejected'],
  accent: ['unpaid', 'held', 'waiting_customer', 'submitted'],
  neutral: ['void', 'dropped', 'closed'],
};

const toneOf = (status: string): string =>
  Object.entries(STATUSES).find(([, all]) => all.includes(status))?.[0] ??
  'info';

const Status = ({ of: status }: { of: string }) => (
  <span className={`chip ${toneOf(status)}`}>{inWords(status)}</span>
);

export default Status;
