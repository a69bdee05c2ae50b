import { gzipSync } from 'node:zlib';

import {
  DAY_MS,
  durations,
  estimateArrival,
  formatTime,
  HOUR_MS,
  type Trip,
} from '@farelane/domain';

import { buildTrip } from '../../support/builders/documents';
import { KORAMANGALA, SAMPLE_NOW } from '../../support/builders/samples';
import { createShareScenario, MADDUR, MANDYA } from './createShareScenario';

const MAX_COMPRESSED_BYTES = 30_000;

const { contact, vehicle, operator } = buildTrip();
const running: Partial<Trip> = { status: 'inProgress', startedAt: SAMPLE_NOW };
const roundTrip: Partial<Trip> = { ...running, tripType: 'round', returnAt: SAMPLE_NOW + DAY_MS };

/** The page of a trip whose one ping is near Mandya and `pingAgeMs` old. */
async function fetchTripHtml(tripOverrides: Partial<Trip>, pingAgeMs = 0) {
  const { addPing, clock, fetchHtml } = await createShareScenario(tripOverrides);
  await addPing(MANDYA);
  clock.advance(pingAgeMs);
  return fetchHtml();
}

describe('wording', () => {
  test.each<[string, Partial<Trip>]>([
    ['The rider is booking a trip to Mysore Palace', { status: 'awaitingPayment', contact: null }],
    ['Ananya has booked a trip to Mysore Palace', { status: 'confirmed' }],
    ['Ananya’s driver is on the way to Koramangala', { status: 'enRoute' }],
    ['Ananya’s driver has arrived at Koramangala', { status: 'enRoute', arrivedAt: SAMPLE_NOW }],
    ['Ananya is on the way to Mysore Palace', running],
    ['Ananya has reached Mysore Palace', { ...roundTrip, leg: 'stay' }],
    ['Ananya is on the way back to Koramangala', { ...roundTrip, leg: 'return' }],
    ['Ananya’s trip to Mysore Palace has ended', { status: 'completed', endedAt: SAMPLE_NOW }],
    ['Ananya’s trip to Mysore Palace was cancelled', { status: 'cancelled', endedAt: SAMPLE_NOW }],
  ])('says "%s"', async (headline, tripOverrides) => {
    expect(await fetchTripHtml(tripOverrides)).toContain(headline);
  });

  test('names the passenger of a trip booked for someone else', async () => {
    const passenger = { name: 'Meera Rao', phone: '+919100000003' };

    const html = await fetchTripHtml({ ...running, contact: { ...contact, passenger } });

    expect(html).toContain('Meera is on the way');
  });

  test.each([
    ['the plate', 'KA 01 AB 1234'],
    ['the nearest place', 'Near Mandya'],
    ['the age of the position', 'Updated 8 seconds ago'],
    ['a maps link', 'query=12.52230,76.89750'],
    ['the emergency number', 'href="tel:112"'],
  ])('shows %s', async (_title, expectedText) => {
    expect(await fetchTripHtml(running, 8000)).toContain(expectedText);
  });

  test("shows the app's estimated arrival", async () => {
    const { arrivalAt } = estimateArrival(buildTrip(running), MANDYA, SAMPLE_NOW);

    expect(await fetchTripHtml(running)).toContain(formatTime(arrivalAt));
  });
});

describe('position', () => {
  test('is the newest ping, whatever the order of upload', async () => {
    const { addPing, clock, fetchHtml } = await createShareScenario(running);
    clock.advance(HOUR_MS);
    await addPing(MANDYA);
    await addPing(MADDUR, clock.now - durations.pingInterval);

    expect(await fetchHtml()).toContain('Near Mandya');
  });

  test('is live up to the stale limit', async () => {
    expect(await fetchTripHtml(running, durations.stalePosition)).not.toContain('Signal lost');
  });

  test('past the stale limit, is the last seen one with no arrival time', async () => {
    const html = await fetchTripHtml(running, durations.stalePosition + 1);

    expect(html).toContain('Signal lost');
    expect(html).toContain('Last seen near Mandya');
    expect(html).not.toContain('Estimated arrival');
  });

  test('ignores outbound pings once the return has started', async () => {
    const timeline = [{ kind: 'returnStarted', at: SAMPLE_NOW + DAY_MS } as const];

    const html = await fetchTripHtml({ ...roundTrip, leg: 'return', timeline }, DAY_MS);

    expect(html).toContain('No location yet');
  });

  test.each<[string, Partial<Trip>]>([
    ['during the stay', { ...roundTrip, leg: 'stay' }],
    ['after completion', { status: 'completed', endedAt: SAMPLE_NOW }],
    ['after cancellation', { status: 'cancelled', endedAt: SAMPLE_NOW }],
  ])('is hidden %s', async (_title, tripOverrides) => {
    expect(await fetchTripHtml(tripOverrides)).not.toMatch(
      /near Mandya|12\.522|class="map-vehicle"|class="map-path" points="\d/i,
    );
  });

  test('the driven path of a long trip has at most 13 points', async () => {
    const { addPing, clock, fetchHtml } = await createShareScenario(running);
    const pingTimes = Array.from(
      { length: 145 },
      (_, index) => SAMPLE_NOW + index * durations.pingInterval,
    );
    await Promise.all(pingTimes.map((at) => addPing(MANDYA, at)));
    clock.set(Math.max(...pingTimes));

    const [, points] = /class="map-path" points="([^"]*)"/.exec(await fetchHtml()) ?? [];

    expect(points.split(' ')).toHaveLength(13);
  });
});

describe('privacy', () => {
  test.each([
    ['a phone number', /9100000|91000 0/],
    ['the fare', /₹|2,?900/],
    ['the door address', KORAMANGALA.address],
    ['the exact pickup', String(KORAMANGALA.lat)],
    ['the surname', 'Rao'],
  ])('the page omits %s', async (_title, privateText) => {
    expect(await fetchTripHtml(running)).not.toMatch(privateText);
  });

  test('the page omits the pickup code', async () => {
    const { collections, trip, shareToken, fetchHtml } = await createShareScenario(running);
    const secrets = { riderId: trip.riderId, pickupCode: '4827', shareToken };
    await collections.getTripSecrets(trip.id).set(secrets);

    expect(await fetchHtml()).not.toContain(secrets.pickupCode);
  });

  test('every text that a user typed is escaped', async () => {
    const text = '"><b>Ravi</b>';

    const html = await fetchTripHtml({
      ...running,
      pickup: { ...MADDUR, label: text },
      dropoff: { ...MANDYA, label: text },
      vehicle: { ...vehicle, carModel: text, driverName: text },
      operator: { ...operator, companyName: text },
      contact: { ...contact, rider: { ...contact.rider, name: text } },
    });

    expect(html).toContain('&quot;&gt;&lt;b&gt;Ravi&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });
});

test('the page is at most 30 KB compressed', async () => {
  expect(gzipSync(await fetchTripHtml(running)).length).toBeLessThan(MAX_COMPRESSED_BYTES);
});
