import type { EpochMs, MinorUnits } from '@farelane/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from './typedReferences';

/** `adminActions/{id}`: the audit log, which only admins read. It holds no free text. */
interface AdminAction {
  adminId: string;
  commandName: 'setOperatorStatus' | 'closeTrip' | 'resolveReport';
  /** The id of the operator, trip or report. */
  subjectId: string;
  outcome: 'approved' | 'suspended' | 'completed' | 'cancelled' | 'resolved';
  refundAmount: MinorUnits;
  at: EpochMs;
  /** When `processDeadlines` resumes an interrupted suspension; null once nothing is left to do. */
  resumeAt: EpochMs | null;
}

export const getAdminActions = (firestore: Firestore) =>
  getCollection<AdminAction>(firestore, 'adminActions');
