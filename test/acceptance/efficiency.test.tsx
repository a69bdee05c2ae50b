import { MINUTE_MS } from '@farelane/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as firestore from 'firebase/firestore';

import * as operatorRatingModule from '../../frontend/src/components/quotes/OperatorRating';
import * as requestSummaryModule from '../../frontend/src/components/quotes/RequestSummaryCard';
import * as driverCardModule from '../../frontend/src/components/riderTrip/DriverCard';
import * as progressStepsModule from '../../frontend/src/components/ui/ProgressSteps';
import { useClockStore } from '../../frontend/src/store/clockStore';
import { createRider } from '../support/actors/actors';
import { createBooking, sendPing } from '../support/actors/bookings';
import { AMAZE, createAreaOperator, saveFleet, writeOpenRequest } from '../support/actors/market';
import { createBidder } from '../support/actors/quoting';
import { openOnlyRequest } from '../support/app/marketSteps';
import { openTripForm } from '../support/app/planTrip';
import { renderApp } from '../support/app/renderApp';
import { acceptOnlyQuote, openBooking, pressButton } from '../support/app/riderSteps';

// The package's own exports are getters, which jest.spyOn cannot replace.
jest.mock('firebase/firestore', () => ({
  __esModule: true,
  ...jest.requireActual('firebase/firestore'),
}));

describe('round trips', () => {
  const ONE_TIME_READS = [
    'getDoc',
    'getDocFromServer',
    'getDocs',
    'getDocsFromServer',
    'getCountFromServer',
  ] as const;
  const readSpies = ONE_TIME_READS.map((name) => jest.spyOn(firestore, name));
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  beforeEach(() => fetchSpy.mockClear());

  /** Command names, and the function names of other callables. */
  function listCalls(): string[] {
    return (
      fetchSpy.mock.calls
        .filter(([url]) => String(url).includes('/asia-south1/'))
        .map(([url, options]) => JSON.parse(String(options?.body)).data.commandName ?? url)
        // The connection probe follows any slow listener, whatever the user does.
        .filter((name) => name !== 'getServerTime')
    );
  }

  async function recordRoundTrips(performAction: () => Promise<unknown>) {
    await waitFor(() => expect(listCalls()).toContain('registerPush'));
    [fetchSpy, ...readSpies].forEach((spy) => spy.mockClear());
    await performAction();
    return {
      calls: listCalls(),
      reads: ONE_TIME_READS.filter((_name, index) => readSpies[index].mock.calls.length > 0),
    };
  }

  test('posting a request is one call and no refetch', async () => {
    await renderApp({ user: await createRider() });
    await openTripForm();

    const roundTrips = await recordRoundTrips(async () => {
      await pressButton('Send request');
      await screen.findByText('Waiting for quotes');
    });

    expect(roundTrips).toEqual({ calls: ['createRequest'], reads: [] });
  });

  test('quoting is one call and no refetch', async () => {
    const operator = await createAreaOperator();
    await saveFleet(operator, [AMAZE]);
    await writeOpenRequest(operator);
    await openOnlyRequest(operator);
    await screen.findByRole('button', { name: 'Send quote', disabled: false });

    const roundTrips = await recordRoundTrips(async () => {
      await pressButton('Send quote');
      await screen.findByText('Quote sent');
      await screen.findByText('You quoted ₹2,800');
    });

    expect(roundTrips).toEqual({ calls: ['sendQuote'], reads: [] });
  });

  test('accepting is one call and no refetch', async () => {
    await openBooking((await createBooking('quoted')).rider);
    await screen.findByText('Quotes (1)');

    const roundTrips = await recordRoundTrips(acceptOnlyQuote);

    expect(roundTrips).toEqual({ calls: ['acceptQuote'], reads: [] });
  });
});

// None of these components is memoised, so each renders whenever its parent does.
describe('renders', () => {
  const renderSpies = {
    driverCard: jest.spyOn(driverCardModule, 'DriverCard'),
    progressSteps: jest.spyOn(progressStepsModule, 'ProgressSteps'),
    requestSummary: jest.spyOn(requestSummaryModule, 'RequestSummaryCard'),
    quoteRowRating: jest.spyOn(operatorRatingModule, 'OperatorRating'),
  };

  /** Fails if a spy did not see the first render, since it could then see no other. */
  function resetRenderCounts(...spies: jest.SpyInstance[]) {
    for (const spy of spies) {
      expect(spy).toHaveBeenCalled();
      spy.mockClear();
    }
  }

  async function openBoardWithQuote() {
    const booking = await createBooking('quoted');
    await openBooking(booking.rider);
    await screen.findByRole('button', { name: /^Accept ₹2,900 from/ });
    return booking;
  }

  test('a ping renders the map and the ETA, and not the screen around them', async () => {
    const { driverCard, progressSteps } = renderSpies;
    const booking = await createBooking('inProgress');
    await sendPing(booking, { lat: 12.9, lng: 77.5 });
    await openBooking(booking.rider);
    const firstEta = (await screen.findByText(/^Arriving at/)).props.children;
    resetRenderCounts(driverCard, progressSteps);
    const position = { lat: 12.52, lng: 76.9 };

    await sendPing(booking, position);

    await waitFor(() =>
      expect(screen.getByLabelText('Map of the trip').props.vehicle).toMatchObject({ position }),
    );
    expect(screen.getByText(/^Arriving at/)).not.toHaveTextContent(firstEta);
    expect(driverCard).not.toHaveBeenCalled();
    expect(progressSteps).not.toHaveBeenCalled();
  });

  test('a tick renders the countdown, and not the board around it', async () => {
    const { requestSummary, quoteRowRating } = renderSpies;
    await openBoardWithQuote();
    const firstCountdown = screen.getByText(/^Closes in/).props.children;
    resetRenderCounts(requestSummary, quoteRowRating);

    act(() => {
      useClockStore.setState(({ offsetMs }) => ({ offsetMs: offsetMs + MINUTE_MS }));
    });

    expect(screen.getByText(/^Closes in/)).not.toHaveTextContent(firstCountdown);
    expect(requestSummary).not.toHaveBeenCalled();
    expect(quoteRowRating).not.toHaveBeenCalled();
  });

  test('a new quote at the top renders its own row and no other', async () => {
    const { quoteRowRating } = renderSpies;
    const { requestId } = await openBoardWithQuote();
    resetRenderCounts(quoteRowRating);

    await createBidder(requestId, { companyName: 'Budget Cabs', price: 2400_00 });

    await screen.findByRole('button', { name: 'Accept ₹2,400 from Budget Cabs' });
    expect(quoteRowRating.mock.calls.map(([{ operator }]) => operator.companyName)).toEqual([
      'Budget Cabs',
    ]);
  });
});
