import { HOUR_MS } from '@farelane/domain';

import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { createBooking } from '../../support/scenarios/createBooking';

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

describe('replaceShareLink', () => {
  it.each([
    { stage: 'inProgress', elapsedMs: 0 },
    { stage: 'completed', elapsedMs: HOUR_MS - 1 },
  ] as const)(
    'leaves only the new link $elapsedMs ms after $stage',
    async ({ stage, elapsedMs }) => {
      const { rider, tripId, getSecrets } = await createBooking(backend, stage);
      const previousToken = (await getSecrets()).shareToken;
      backend.clock.advance(elapsedMs);

      await rider.run('replaceShareLink', { tripId });

      const { shareToken } = await getSecrets();
      const links = await backend.collections.shareLinks.get();
      expect(shareToken).not.toBe(previousToken);
      expect(links.docs.map(({ id }) => id)).toEqual([shareToken]);
    },
  );

  it('is refused once the link has expired', async () => {
    const { rider, tripId } = await createBooking(backend, 'completed');
    backend.clock.advance(HOUR_MS);

    await expectRefusal(rider.run('replaceShareLink', { tripId }), 'tripStatusChanged');
  });
});
