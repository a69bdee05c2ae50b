import { isShareLinkExpired } from '@farelane/domain';

import type { CommandHandler } from '../context';
import { runTripCommand } from './runTripCommand';
import { assertTripState } from './tripGuards';
import { createShareLink, readTripSecrets } from './tripSecrets';

export const replaceShareLink: CommandHandler<'replaceShareLink'> = (context, { tripId }) =>
  runTripCommand(context, 'rider', tripId, async (unit, trip) => {
    const { transaction, collections } = unit;
    assertTripState(trip, !isShareLinkExpired(trip, unit.now), 'an unexpired share link');
    const { shareToken } = await readTripSecrets(unit, trip);

    transaction.delete(collections.shareLinks.doc(shareToken));
    transaction.update(collections.getTripSecrets(tripId), {
      shareToken: createShareLink(unit, trip),
    });
    return null;
  });
