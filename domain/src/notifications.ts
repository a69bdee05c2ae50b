import type { EpochMs } from './time';

export type NotificationKind =
  | 'quoteReceived'
  | 'quoteAccepted'
  | 'tripUpdate'
  | 'requestExpired'
  | 'requestUpdate'
  | 'accountUpdate';

export type NotificationSubject = 'request' | 'trip' | 'account';

/** What the `refId` of each kind identifies. */
export const subjectByNotificationKind: Record<NotificationKind, NotificationSubject> = {
  quoteReceived: 'request',
  requestExpired: 'request',
  requestUpdate: 'request',
  quoteAccepted: 'trip',
  tripUpdate: 'trip',
  accountUpdate: 'account',
};

/**
 * `notifications/{id}`. Its text holds no name, plate, phone number or free text, so deleting an
 * account never has to rewrite another user's notifications.
 */
export interface UserNotification {
  id: string;
  userId: string;
  kind: NotificationKind;
  refId: string;
  title: string;
  body: string;
  read: boolean;
  at: EpochMs;
}
