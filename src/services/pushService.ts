import type { Unsubscribe } from './phone';

export interface PushEvent {
  title: string;
  body: string;
  /** A `kunang://` link. */
  link: string;
}

/** The provider implements this over its push vendor's library. */
export interface PushService {
  /** Reports this phone's token as soon as it is known, then every new one. */
  onToken(handler: (token: string) => void): Unsubscribe;
  /** Called once the server has tied the token to the signed-in subscriber. */
  register(token: string): Promise<void>;
  /** A push that arrived while the app was in the foreground. */
  onMessage(handler: (push: PushEvent) => void): Unsubscribe;
  /** A push that was tapped, including the one that launched the app. */
  onOpen(handler: (push: PushEvent) => void): Unsubscribe;
}
