import { apiActions } from '../../domain/actions/api';
import { backOfficeActions } from '../../domain/actions/backOffice';
import { signInActions } from '../../domain/actions/signIn';
import { instant } from '../../domain/calendar';
import { backOfficeHandlers } from './backOffice/handlers';
import { dispatcher, endpoint } from './core/dispatch';
import { getInstallation, requestInstallation } from './installation/request';
import { registerDevice } from './notifications/devices';
import { readCatalogue } from './orders/catalogue';
import { cancelOrder, createOrder, quoteUpgrades } from './orders/orders';
import { listPaymentMethods } from './payments/methods';
import { getPaymentStatus } from './payments/reconcile';
import { startPayment } from './payments/startPayment';
import { requestCode } from './signIn/requestCode';
import { checkSignIn, endSignIn } from './signIn/signIns';
import { verifyCode } from './signIn/verifyCode';
import { createTicket } from './tickets/createTicket';
import { uploadPhoto } from './tickets/photos';
import { changeWifi, restartRouter } from './wifi/jobs';
import { refreshRouter } from './wifi/refreshRouter';

/** The four callables, free of their HTTP wrapping. */
export const endpoints = {
  requestCode: endpoint('requestCode', signInActions.requestCode, requestCode),
  verifyCode: endpoint('verifyCode', signInActions.verifyCode, verifyCode),
  backOffice: dispatcher(backOfficeActions, backOfficeHandlers),
  api: dispatcher(apiActions, {
    getTime: async ({ now }) => ({ now: instant(now()) }),
    getCatalogue: readCatalogue,
    checkSignIn,
    endSignIn,
    registerDevice,
    listPaymentMethods,
    startPayment,
    getPaymentStatus,
    quoteUpgrades,
    createOrder,
    cancelOrder,
    refreshRouter,
    changeWifi,
    restartRouter,
    uploadPhoto,
    createTicket,
    requestInstallation,
    getInstallation,
  }),
};
