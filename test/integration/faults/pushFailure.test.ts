import { createTestBackend } from '../../support/backend/createTestBackend';
import { createBooking } from '../../support/scenarios/createBooking';

async function completeBooking(isPushFailing: boolean) {
  const backend = createTestBackend();
  backend.push.setFailing(isPushFailing);
  const booking = await createBooking(backend, 'completed');
  const listTitles = async (userId: string) =>
    (await backend.listNotifications(userId)).map(({ title }) => title).sort();
  return {
    timeline: (await booking.getTrip()).timeline,
    gatewayTotals: booking.getGatewayTotals(),
    riderTitles: await listTitles(booking.rider.id),
    operatorTitles: await listTitles(booking.operator.id),
  };
}

it('stores the same booking and notifications when every push fails', async () => {
  expect(await completeBooking(true)).toEqual(await completeBooking(false));
});
