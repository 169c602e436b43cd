import type { backOfficeActions } from '../../../domain/actions/backOffice';
import { completeNetworkTask } from '../accounts/networkTasks';
import type { Handlers } from '../core/handlers';
import { setInstallationStatus } from '../installation/progress';
import { replyToTicket, setTicketStatus } from '../tickets/agents';
import { recordUsage } from '../usage/recordUsage';
import { reportRouter } from '../wifi/announcements';
import {
  changePhone,
  clearSignInLock,
  endSignIns,
  setAccountStatus,
} from './access';
import { importSubscribers } from './import/importSubscribers';
import { lists } from './lists';
import { recordOfficePayment, settlePaymentReview, voidBill } from './money';
import { saveCatalogue } from './saveCatalogue';
import { addSubscriber, getSubscriber, updateSubscriber } from './subscribers';

export const backOfficeHandlers: Handlers<typeof backOfficeActions> = {
  ...lists,
  saveCatalogue,
  addSubscriber,
  importSubscribers,
  updateSubscriber,
  getSubscriber,
  setAccountStatus,
  changePhone,
  endSignIns,
  clearSignInLock,
  voidBill,
  recordOfficePayment,
  settlePaymentReview,
  recordUsage,
  reportRouter,
  completeNetworkTask,
  replyToTicket,
  setTicketStatus,
  setInstallationStatus,
};
