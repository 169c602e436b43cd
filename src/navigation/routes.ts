import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { BillOrOrder } from '../../domain/actions/api';

export type TabParams = Record<
  'Home' | 'Bills' | 'Wifi' | 'Help' | 'Account',
  undefined
>;

export type StackParams = {
  Welcome: undefined;
  PhoneEntry: { phone: string } | undefined;
  CodeEntry: undefined;
  InstallationRequest: { phone: string } | undefined;
  InstallationStatus: undefined;
  Contact: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Notifications: undefined;
  BillDetail: { billId: string };
  PaymentMethod: BillOrOrder;
  Payment: { paymentId: string; justStarted?: boolean };
  PaymentHistory: undefined;
  Usage: undefined;
  Upgrade: undefined;
  AddOns: undefined;
  EditWifi: undefined;
  Troubleshoot: undefined;
  NewTicket: undefined;
  TicketDetail: { ticketId: string };
  SignedInPhones: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<
  StackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
