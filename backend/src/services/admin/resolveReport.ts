import { CommandError, formatAmount, formatRoute } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { assertFound } from '../guards';
import { grantRefund } from '../payments/grantRefund';
import { payDueRefunds } from '../payments/payDueRefunds';
import { saveResolvedReport } from '../reports/saveResolvedReport';
import { formatRefundSuffix, notifyTripParty } from '../trips/tripNotifications';
import { runUnitOfWork } from '../unitOfWork';
import { assertAdmin } from './assertAdmin';

export const resolveReport: CommandHandler<'resolveReport'> = async (
  context,
  { reportId, refundAmount, response },
) => {
  await assertAdmin(context);
  const { collections, callerId } = context;

  const savedTrip = await runUnitOfWork(context, async (unit) => {
    const { transaction, now } = unit;
    const [report] = await readDocuments(transaction, collections.reports.doc(reportId));
    assertFound(report, `Report ${reportId}`);
    const [trip, rider, operator] = await readDocuments(
      transaction,
      collections.trips.doc(report.tripId),
      collections.users.doc(report.riderId),
      collections.users.doc(report.operatorId),
    );
    assertFound(trip, `Trip ${report.tripId}`);
    if (report.status === 'resolved') {
      if (report.refundAmount === refundAmount) return trip;
      throw new CommandError(
        'refundChanged',
        `Report ${reportId} was resolved with refund ${report.refundAmount}, not ${refundAmount}`,
        { refundAmount: report.refundAmount },
      );
    }

    // An answer may name the rider, and the erasure of a deleted rider's data does not run again.
    const isRiderActive = rider?.deletedAt === null;
    saveResolvedReport(unit, report, isRiderActive ? response : null, refundAmount);
    transaction.create(collections.adminActions.doc(), {
      adminId: callerId,
      commandName: 'resolveReport',
      subjectId: reportId,
      outcome: 'resolved',
      refundAmount,
      at: now,
      resumeAt: null,
    });
    if (isRiderActive) {
      const body = `${formatRoute(trip)}.${formatRefundSuffix(refundAmount)}`;
      notifyTripParty(unit, trip, 'rider', 'Your report has an answer', body);
    }
    if (operator?.deletedAt === null && refundAmount > 0) {
      const body = `${formatRoute(trip)}: ${formatAmount(refundAmount)} comes off your earnings.`;
      notifyTripParty(unit, trip, 'operator', 'Farelane support refunded a rider', body);
    }
    return grantRefund(unit, trip, refundAmount);
  });
  await payDueRefunds(context, savedTrip);
  return null;
};
