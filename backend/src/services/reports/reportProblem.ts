import { CommandError } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { runTripCommand } from '../trips/runTripCommand';
import { fileReport } from './fileReport';
import { findOpenReport } from './findOpenReport';

/** A trip has one open report per category, so another complaint never blocks a safety report. */
export const reportProblem: CommandHandler<'reportProblem'> = (
  context,
  { tripId, reportId, category, description },
) =>
  runTripCommand(context, 'rider', tripId, async (unit, trip) => {
    const [[existingReport], openReport] = await Promise.all([
      readDocuments(unit.transaction, unit.collections.reports.doc(reportId)),
      findOpenReport(unit, tripId, category),
    ]);
    if (existingReport) {
      if (existingReport.tripId === tripId) return null;
      throw new CommandError('forbidden', `reportId ${reportId} belongs to another trip`);
    }
    if (openReport) {
      throw new CommandError('reportAlreadyOpen', `Trip ${tripId} has an open ${category} report`);
    }

    fileReport(unit, trip, { id: reportId, category, description });
    return null;
  });
