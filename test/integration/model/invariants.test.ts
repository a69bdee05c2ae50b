import { createTestBackend } from '../../support/backend/createTestBackend';
import { assertInvariants } from '../../support/model/invariants';
import { type DatabaseState, readDatabaseState } from '../../support/model/readDatabaseState';
import { createBooking } from '../../support/scenarios/createBooking';

let validState: DatabaseState;

beforeAll(async () => {
  const backend = createTestBackend();
  const { rider, tripId } = await createBooking(backend, 'completed');
  await rider.run('rateTrip', { tripId, stars: 4 });
  validState = await readDatabaseState(backend);
});

describe('assertInvariants', () => {
  it('accepts a completed and rated trip', () => {
    expect(() => assertInvariants(validState)).not.toThrow();
  });

  it.each([
    [/2 live trips/, ({ trips }) => trips.push({ ...trips[0], id: 'second' })],
    [/gateway charged/, ({ charges }) => charges.push(charges[0])],
    [/gateway refunded/, ({ charges }) => charges[0].refunds.push({ amount: 1 })],
    [/without a payment/, ({ trips }) => (trips[0].paymentRef = null)],
    [/ratingAvg/, ({ ratings }) => (ratings[0].stars = 5)],
    [/fareTotal/, ({ earnings }) => (earnings[0].fareTotal += 1)],
    [/was completed/, ({ trips }) => (trips[0].endedAt += 1)],
  ])('rejects a corrupted state with %s', (expectedMessage, corruptState) => {
    const state = JSON.parse(JSON.stringify(validState));
    corruptState(state);

    expect(() => assertInvariants(state, validState)).toThrow(expectedMessage);
  });
});
