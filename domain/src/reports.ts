import type { MinorUnits } from './money';
import type { EpochMs } from './time';

export const riderReportCategories = [
  'safety',
  'wrongVehicle',
  'extraCharge',
  'absenceDispute',
  'other',
] as const;

/** The server files `tripOverdue` for a trip that still runs a day after its expected end. */
export type ReportCategory = (typeof riderReportCategories)[number] | 'tripOverdue';

export const reportCategoryLabels: Record<ReportCategory, string> = {
  safety: 'Safety concern',
  wrongVehicle: 'Different car or driver',
  extraCharge: 'Asked to pay more',
  absenceDispute: 'I was at the pickup',
  other: 'Something else',
  tripOverdue: 'Trip never ended',
};

/** `reports/{id}`, read by its rider and by admins. */
export interface ProblemReport {
  id: string;
  tripId: string;
  riderId: string;
  operatorId: string;
  category: ReportCategory;
  description: string | null;
  status: 'open' | 'resolved';
  /** The admin's answer. */
  response: string | null;
  refundAmount: MinorUnits;
  createdAt: EpochMs;
  resolvedAt: EpochMs | null;
}
