import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Coordinates, Trip } from '@farelane/domain';
import express from 'express';

import { createShareFunction } from '../../../backend/src/functions/createShareFunction';
import { createTestBackend } from '../../support/backend/createTestBackend';
import { buildTrip } from '../../support/builders/documents';

export const MANDYA = { lat: 12.5223, lng: 76.8975 };
export const MADDUR = { lat: 12.5843, lng: 77.0433 };

const servers: Server[] = [];

afterAll(() => {
  for (const server of servers) server.close().closeAllConnections();
});

/** A shared trip, and the share function on a local port with the test's clock. */
export async function createShareScenario(tripOverrides: Partial<Trip> = {}) {
  const backend = createTestBackend();
  const { collections, clock } = backend;
  const trip = buildTrip(tripOverrides);
  const shareToken = randomBytes(16).toString('base64url');
  await collections.trips.doc(trip.id).set(trip);
  await collections.shareLinks.doc(shareToken).set({ tripId: trip.id, riderId: trip.riderId });

  const app = express().use(createShareFunction({}, () => backend.context));
  const server = app.listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const shareUrl = `${origin}/share/${shareToken}`;

  const addPing = (position: Coordinates, at = clock.now) =>
    collections
      .getPings(trip.id)
      .doc(String(at))
      .set({ ...position, at, tripId: trip.id, deviceId: 'device', heading: 240 });

  const updateTrip = (changes: Partial<Trip>) =>
    collections.trips.doc(trip.id).set(changes, { merge: true });

  const fetchHtml = async () => (await fetch(shareUrl)).text();

  return { ...backend, trip, shareToken, origin, shareUrl, addPing, updateTrip, fetchHtml };
}
