import type { MinorUnits, ProblemReport } from '@farelane/domain';

import type { UnitOfWork } from '../unitOfWork';

export function saveResolvedReport(
  { transaction, collections, now }: UnitOfWork,
  report: ProblemReport,
  response: string | null,
  refundAmount: MinorUnits,
): void {
  transaction.set(collections.reports.doc(report.id), {
    ...report,
    status: 'resolved',
    response,
    refundAmount,
    resolvedAt: now,
  });
}
