import type { TripEvent } from '@farelane/domain';

import { appendEvent, MAX_TIMELINE_LENGTH } from './saveTrip';

describe('appendEvent', () => {
  it('drops the oldest repetition from a full timeline, and keeps every milestone', () => {
    const failures = Array.from({ length: MAX_TIMELINE_LENGTH - 1 }, (_, index): TripEvent => ({
      kind: 'paymentFailed',
      at: index + 1,
    }));

    const timeline = appendEvent([{ kind: 'quoteAccepted', at: 0 }, ...failures], {
      kind: 'paid',
      at: 100,
    });

    expect(timeline).toEqual([
      { kind: 'quoteAccepted', at: 0 },
      failures[0],
      ...failures.slice(2),
      { kind: 'paid', at: 100 },
    ]);
  });
});
