import type { JobView } from '../../hooks/network/useRouterJob';
import type { Look } from '../base/IconTile';

export const JOB_LOOKS: Record<JobView['phase'], Look> = {
  applying: { icon: 'refresh-cw', tone: 'info' },
  unknown: { icon: 'wifi-off', tone: 'accent' },
  done: { icon: 'check', tone: 'success' },
  refused: { icon: 'alert-circle', tone: 'danger' },
  timeout: { icon: 'clock', tone: 'danger' },
};
