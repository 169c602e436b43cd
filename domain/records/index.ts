export type { Change, NetworkTask } from './backOffice';
export type { Bill, BillStage, BillStatus } from './bill';
export type { AddOn, Catalogue, Package } from './catalogue';
export type { Customer, Language, NotificationPrefs, SignIn } from './customer';
export type { Installation, InstallationStatus } from './installation';
export type { Notice, NoticeKind, NoticeTopic, TopicOf } from './notice';
export type { Order } from './order';
export type {
  Payment,
  PaymentMethod,
  PaymentReview,
  Purpose,
  Receipt,
  ReviewCause,
} from './payment';
export type { ConnectedDevice, Router, WifiJob } from './router';
export type { OwnedAddOn, Subscription } from './subscription';
export type {
  Ticket,
  TicketCategory,
  TicketMessage,
  TicketStatus,
} from './ticket';
export type { UsageDay, UsageMonth } from './usage';
