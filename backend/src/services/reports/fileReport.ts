import type { ReportCategory, Trip } from '@farelane/domain';

import { saveTrip } from '../trips/saveTrip';
import type { UnitOfWork } from '../unitOfWork';

interface ReportDraft {
  category: ReportCategory;
  /** Generated when the server files the report. */
  id?: string;
  description?: string;
}

/** Opens a report for the admins and notes it on the trip's timeline. Returns the saved trip. */
export function fileReport(unit: UnitOfWork, trip: Trip, draft: ReportDraft): Trip {
  const { reports } = unit.collections;
  const { category, id = reports.doc().id, description = null } = draft;
  unit.transaction.create(reports.doc(id), {
    id,
    tripId: trip.id,
    riderId: trip.riderId,
    operatorId: trip.operatorId,
    category,
    description,
    status: 'open',
    response: null,
    refundAmount: 0,
    createdAt: unit.now,
    resolvedAt: null,
  });
  return saveTrip(unit, trip, {}, 'problemReported');
}
