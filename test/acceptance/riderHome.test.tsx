import { DAY_MS, HOUR_MS, limits, type SavedPlace, SECOND_MS } from '@farelane/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { type Actor, createRider } from '../support/actors/actors';
import { createBooking, readTripSecrets } from '../support/actors/bookings';
import { listDocuments, patchDocument } from '../support/actors/database';
import {
  HOME,
  storeEndedTrip,
  storeExpiredRequest,
  storeSavedPlaces,
} from '../support/actors/planning';
import { renderApp } from '../support/app/renderApp';
import { pressButton } from '../support/app/riderSteps';
import { fillField } from '../support/app/screenSteps';
import { buildQuoteInput } from '../support/builders/inputs';

let rider: Actor;

beforeEach(async () => {
  rider = await createRider();
});

describe('Rider Home', () => {
  test('check 1: a new rider with no data sees "No trips yet"', async () => {
    await renderApp({ user: rider });

    expect(await screen.findByText('No trips yet')).toBeVisible();
  });

  test('an unreachable server shows "You’re offline", never "No trips yet"', async () => {
    const { adapters } = await renderApp({ user: rider });
    await screen.findByText('No trips yet');

    await renderApp({ storedItems: adapters.storage.items, isServerReachable: false });

    expect(await screen.findAllByText('You’re offline')).not.toHaveLength(0);
    expect(screen.queryByText('No trips yet')).toBeNull();
  });

  test('the first run asks for the location and names it', async () => {
    const position = { lat: 12.9352, lng: 77.6245 };
    await renderApp({ user: rider, locationPermission: 'undetermined', position });

    expect(await screen.findByText('Koramangala, Bengaluru')).toBeVisible();
  });

  test('a blocked location offers the settings', async () => {
    const { adapters } = await renderApp({ user: rider, locationPermission: 'blocked' });
    await pressButton('Open settings');

    expect(adapters.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a request’s card counts a quote as it arrives', async () => {
    const { operator, requestId } = await createBooking('requested', { rider });
    await renderApp({ user: rider });
    await screen.findByText('Open · No quotes yet');

    await operator.run('sendQuote', buildQuoteInput(requestId));

    expect(await screen.findByText('Open · 1 quote')).toBeVisible();
  });

  test('a request shows as expired before the server records it', async () => {
    const { requestId } = await createBooking('requested', { rider });
    await renderApp({ user: rider });
    await screen.findByText('Open · No quotes yet');

    await patchDocument(`requests/${requestId}`, { expiresAt: Date.now() - SECOND_MS });

    expect(await screen.findByText('Expired')).toBeVisible();
  });

  test('the pickup code is on the phone although Trip Detail was never opened', async () => {
    const { tripId } = await createBooking('paid', { rider });
    const { shareToken } = await readTripSecrets(tripId);
    const { adapters } = await renderApp({ user: rider });
    await waitFor(() =>
      expect(adapters.storage.items.get('farelane.snapshots')).toContain(shareToken),
    );

    await renderApp({ storedItems: adapters.storage.items, isServerReachable: false });
    await pressButton('Confirmed');

    expect(await screen.findByLabelText(/^Pickup code/)).toBeVisible();
  });

  test('a completed trip waits to be rated', async () => {
    await storeEndedTrip(rider, Date.now() - HOUR_MS);
    await renderApp({ user: rider });

    expect(await screen.findByRole('button', { name: /^Rate trip/ })).toBeVisible();
  });
});

describe('History', () => {
  async function renderHistory() {
    await renderApp({ user: rider });
    await pressButton('History');
  }

  test('groups trips and past requests by month', async () => {
    await storeEndedTrip(rider, Date.UTC(2025, 11, 20));
    await storeExpiredRequest(rider, Date.UTC(2025, 10, 5));
    await renderHistory();

    const months = await screen.findAllByRole('heading', { name: /2025$/ });
    expect(months.map((month) => month.props.children)).toEqual(['December 2025', 'November 2025']);
  });

  test('deletes a past request after confirmation', async () => {
    await storeExpiredRequest(rider, Date.now() - 3 * DAY_MS);
    await renderHistory();
    await pressButton(/^Delete, /);
    await pressButton('Yes, delete request');

    expect(await screen.findByText('No past trips')).toBeVisible();
    expect(await listDocuments('requests', { riderId: rider.id })).toEqual([]);
  });

  test('Book again on a past request restores its door address', async () => {
    await storeExpiredRequest(rider, Date.now() - 3 * DAY_MS);
    await renderHistory();
    await pressButton(/^Book again/);

    expect(await screen.findByDisplayValue('12, 5th Cross Road')).toBeVisible();
  });
});

describe('Saved places', () => {
  const listSavedPlaces = () => listDocuments<SavedPlace>(`users/${rider.id}/savedPlaces`);

  async function renderSavedPlaces(places: SavedPlace[]) {
    await storeSavedPlaces(rider, places);
    await renderApp({ user: rider });
    await pressButton('Edit places');
  }

  test('adds Work from a search', async () => {
    await renderSavedPlaces([HOME]);
    await pressButton('Add work');
    await pressButton(/^Place, /);
    await fillField('Search for a place', 'Mysuru Palace');
    await pressButton(/^Mysuru Palace, Landmark/);
    await pressButton('Save work');

    await waitFor(async () =>
      expect(await listSavedPlaces()).toMatchObject([
        HOME,
        { kind: 'work', name: 'Work', place: { label: 'Mysuru Palace', address: null } },
      ]),
    );
  });

  test('edits the address of a place', async () => {
    await renderSavedPlaces([HOME]);
    await pressButton(/^Home, /);
    await fillField('Building and street (optional)', ' 7, Lake View ');
    await pressButton('Save home');

    await waitFor(async () =>
      expect(await listSavedPlaces()).toMatchObject([{ place: { address: '7, Lake View' } }]),
    );
  });

  test('removes a place after confirmation', async () => {
    await renderSavedPlaces([HOME]);
    await pressButton('Remove Home');
    await pressButton('Yes, remove place');

    await waitFor(async () => expect(await listSavedPlaces()).toEqual([]));
  });

  test('offers no more at the limit', async () => {
    await renderSavedPlaces(
      Array.from({ length: limits.maxSavedPlaces }, (_, slot) => ({
        ...HOME,
        id: String(slot),
        kind: 'other',
      })),
    );

    expect(await screen.findByRole('button', { name: 'Add a place' })).toBeDisabled();
  });
});
