import type { ProblemReport, ReportCategory, Trip } from '@farelane/domain';

import { saveTrip } from '../trips/saveTrip';
import type { UnitOfWork } from '../unitOfWork';

interface ReportDraft {
  category: ReportCategory;
  /** Generated when the server files the report. */
  id?: string;
  description?: string;
}

export function buildReport(unit: UnitOfWork, trip: Trip, draft: ReportDraft): ProblemReport {
  return {
    id: draft.id ?? unit.collections.reports.doc().id,
    tripId: trip.id,
    riderId: trip.riderId,
    operatorId: trip.operatorId,
    category: draft.category,
    description: draft.description ?? null,
    status: 'open',
    response: null,
    refundAmount: 0,
    createdAt: unit.now,
    resolvedAt: null,
  };
}

/** Opens a report for the admins and notes it on the trip's timeline. Returns the saved trip. */
export function fileReport(unit: UnitOfWork, trip: Trip, draft: ReportDraft): Trip {
  const report = buildReport(unit, trip, draft);
  unit.transaction.create(unit.collections.reports.doc(report.id), report);
  return saveTrip(unit, trip, {}, 'problemReported');
}
