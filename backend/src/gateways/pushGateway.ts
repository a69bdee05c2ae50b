export interface PushGateway {
  /** Returns the user's push token, or null if they cannot receive push messages. */
  register(userId: string): Promise<string | null>;
  send(userId: string, title: string, body: string, refId: string): Promise<void>;
}
