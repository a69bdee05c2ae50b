import type { ProblemReport, ReportCategory } from '@farelane/domain';

import type { UnitOfWork } from '../unitOfWork';

export async function findOpenReport(
  { transaction, collections }: UnitOfWork,
  tripId: string,
  category: ReportCategory,
): Promise<ProblemReport | undefined> {
  const reports = await transaction.get(
    collections.reports
      .where('tripId', '==', tripId)
      .where('category', '==', category)
      .where('status', '==', 'open')
      .limit(1),
  );
  return reports.docs[0]?.data();
}
