import type { EpochMs, MinorUnits } from '@farelane/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from './typedReferences';

export interface Refund {
  idempotencyKey: string;
  amount: MinorUnits;
}

/** `payments/{tripId}`: what the gateway has been asked and has answered. Only the server reads it. */
export interface Payment {
  tripId: string;
  /** The key changes only after a decline, so at most one key of a trip can ever take money. */
  chargeKey: string;
  /** `abandoned` once the gateway has long had no record of `chargeKey`. */
  chargeStatus: 'unresolved' | 'declined' | 'abandoned' | 'charged';
  chargeSentAt: EpochMs;
  declineCount: number;
  dueRefunds: Refund[];
  paidRefunds: Refund[];
  refundFailureCount: number;
  /** The rider and the operator while the charge is unresolved or a refund is due; otherwise empty. */
  unsettledUserIds: string[];
  /** When `processDeadlines` next calls the gateway; null once settled. */
  nextAttemptAt: EpochMs | null;
}

export const getPayments = (firestore: Firestore) => getCollection<Payment>(firestore, 'payments');
