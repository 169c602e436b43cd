import type { apiActions } from '../../../domain/actions/api';
import type { backOfficeActions } from '../../../domain/actions/backOffice';
import type {
  Action,
  InputOf,
  OutputOf,
} from '../../../domain/actions/declare';
import type { signInActions } from '../../../domain/actions/signIn';
import type { Caller, Subscriber } from './callers';
import type { Server } from './server';

export type Call = Server & Caller;
export type SubscriberCall = Call & Subscriber;

export interface CallBy {
  anyone: Call;
  subscriber: SubscriberCall;
  active: SubscriberCall;
  staff: Call;
}

/** A handler whose action has nothing to report returns nothing. */
type Reply<Output> = keyof Output extends never ? void : Output;

export type HandlerOf<A extends Action> = (
  call: CallBy[A['access']],
  input: InputOf<A>,
) => Promise<Reply<OutputOf<A>>>;

export type Handlers<Table extends Record<string, Action>> = {
  [Name in keyof Table]: HandlerOf<Table[Name]>;
};

type Actions = typeof apiActions &
  typeof backOfficeActions &
  typeof signInActions;

export type Handler<Name extends keyof Actions> = HandlerOf<Actions[Name]>;
