import type { PushGateway } from '../../backend/src/gateways/pushGateway';

interface SentPushMessage {
  userId: string;
  title: string;
  body: string;
  refId: string;
}

interface FakePushGateway extends PushGateway {
  /** Oldest first. */
  readonly sentMessages: SentPushMessage[];
  /** While true, every call rejects and nothing is recorded. */
  setFailing(isFailing: boolean): void;
}

export function createFakePushGateway(): FakePushGateway {
  const sentMessages: SentPushMessage[] = [];
  let isFailing = false;

  function assertAvailable(userId: string) {
    if (isFailing) throw new Error(`Injected push failure for userId ${userId}`);
  }

  return {
    sentMessages,
    setFailing(value) {
      isFailing = value;
    },
    async register(userId) {
      assertAvailable(userId);
      return `push_${userId}`;
    },
    async send(userId, title, body, refId) {
      assertAvailable(userId);
      sentMessages.push({ userId, title, body, refId });
    },
  };
}
