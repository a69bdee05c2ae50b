import type { ProblemReport, Trip } from '@farelane/domain';
import { limit, orderBy, where } from 'firebase/firestore';

import { createListSource } from './source';

const MAX_REPORT_COUNT = 10;

/** Newest first. */
export const getRiderReportsSource = ({ id, riderId }: Trip) =>
  createListSource<ProblemReport>({
    key: `riderReports:${id}`,
    path: 'reports',
    constraints: [
      where('riderId', '==', riderId),
      where('tripId', '==', id),
      orderBy('createdAt', 'desc'),
      limit(MAX_REPORT_COUNT),
    ],
  });
