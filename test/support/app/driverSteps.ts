import { type Coordinates, type LocationPing, SECOND_MS, type Trip } from '@farelane/domain';
import { act, waitFor } from '@testing-library/react-native';

import type { Actor } from '../actors/actors';
import { listDocuments, readDocument } from '../actors/database';
import type { TestAdapters } from './createTestAdapters';
import { renderApp } from './renderApp';
import { pressButton } from './riderSteps';
import { chooseOption, fillField, waitUntilTextGone } from './screenSteps';

type RenderOptions = Parameters<typeof renderApp>[0];

export const readTrip = (tripId: string) => readDocument<Trip>(`trips/${tripId}`);

/** Oldest first. */
export const listPings = (tripId: string) => listDocuments<LocationPing>(`trips/${tripId}/pings`);

/** Starts the app, and opens the operator's one active trip from Home. */
export async function openOperatorTrip(operator: Actor, options: RenderOptions = {}) {
  const app = await renderApp({ user: operator, ...options });
  await chooseOption(/^Trips/);
  await pressButton('To Mysore Palace');
  return app;
}

export const waitUntilTracking = ({ location }: TestAdapters) =>
  waitFor(() => expect(location.isTracking()).toBe(true));

/** Opens a running trip, and makes the app under test the phone that tracks it. */
export async function takeOverTrip(operator: Actor, options: RenderOptions = {}) {
  const app = await openOperatorTrip(operator, options);
  await pressButton('Take over on this phone');
  await pressButton('Yes, take over');
  await waitUntilTracking(app.adapters);
  await waitUntilTextGone('Is this phone in the car?');
  return app;
}

export async function submitPickupCode(code: string): Promise<void> {
  await fillField('Pickup code', code);
  await pressButton('Start trip');
}

export const movePhone = ({ location }: TestAdapters, fix: Coordinates & { timestamp?: number }) =>
  act(async () => location.emitFix(fix));

/** Emits one fix a second, from `startAt` on, of a car that drives north. */
export const drivePhone = ({ location }: TestAdapters, startAt: number, fixCount: number) =>
  act(async () => {
    for (let index = 0; index < fixCount; index += 1) {
      const timestamp = startAt + index * SECOND_MS;
      location.emitFix({ lat: 12.9 + index / 10_000, lng: 77.5, timestamp });
    }
  });
