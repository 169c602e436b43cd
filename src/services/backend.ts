import type { apiActions } from '../../domain/actions/api';
import type { OutputOf, SentTo } from '../../domain/actions/declare';
import type { signInActions } from '../../domain/actions/signIn';
import type { Customer, NotificationPrefs } from '../../domain/records';
import type { Feed } from './feeds';
import type { Unsubscribe } from './phone';
import type { Account, OutgoingMessage } from './saved/formats';

type Actions = typeof apiActions & typeof signInActions;

export type ActionName = keyof Actions;
export type ActionInput<Name extends ActionName> = SentTo<Actions[Name]>;
export type ActionOutput<Name extends ActionName> = OutputOf<Actions[Name]>;

export type Call = <Name extends ActionName>(
  name: Name,
  input: ActionInput<Name>,
) => Promise<ActionOutput<Name>>;

export interface FeedListener {
  /** Only ever what the server has confirmed. */
  onRecords(records: { id: string }[], hasMore: boolean): void;
  /** The last records may no longer be current. */
  onStale(): void;
  onError(): void;
}

/** All that the app asks of Firebase. It is loaded after Home is drawn. */
export interface Backend {
  call: Call;
  signIn(token: string): Promise<Account>;
  signOut(): Promise<void>;
  watchUser(handler: (customerId: string | null) => void): Unsubscribe;
  idToken(): Promise<string | undefined>;
  setNetwork(enabled: boolean): Promise<void>;
  listen(
    feed: Feed,
    customerId: string,
    limit: number,
    listener: FeedListener,
  ): Unsubscribe;
  // These writes settle only when the server acknowledges them.
  saveChoices(
    customerId: string,
    choices: Pick<Customer, 'language' | 'theme'>,
  ): Promise<void>;
  saveToggle(
    customerId: string,
    toggle: keyof NotificationPrefs,
    on: boolean,
  ): Promise<void>;
  markRead(noticeIds: string[]): Promise<void>;
  markAllRead(customerId: string): Promise<void>;
  addMessage(message: OutgoingMessage): Promise<void>;
  threadHas(message: OutgoingMessage): Promise<boolean>;
}
