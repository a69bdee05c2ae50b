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

    const isRiderActive = rider?.deletedAt === null;
    const isOperatorActive = operator?.deletedAt === null;
    if (isRiderActive && isOperatorActive) {
      saveResolvedReport(unit, report, response, refundAmount);
    } else {
      // Either text may name the deleted user, whose erasure does not run again.
      saveResolvedReport(unit, { ...report, description: null }, null, refundAmount);
    }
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
    if (isOperatorActive && refundAmount > 0) {
      const body = `${formatRoute(trip)}: ${formatAmount(refundAmount)} comes off your earnings.`;
      notifyTripParty(unit, trip, 'operator', 'Farelane support refunded a rider', body);
    }
    return grantRefund(unit, trip, refundAmount);
  });
  await payDueRefunds(context, savedTrip);
  return null;
};
