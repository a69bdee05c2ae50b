import { callGateway, GATEWAY_TIMEOUT_MS } from './callGateway';

jest.mock('firebase-functions/logger');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('callGateway', () => {
  it.each([
    { delayMs: GATEWAY_TIMEOUT_MS - 1, expected: { ref: 'charge' } },
    { delayMs: GATEWAY_TIMEOUT_MS + 1, expected: { error: 'timedOut' } },
  ])('returns $expected for a reply after $delayMs ms', async ({ delayMs, expected }) => {
    const result = callGateway(
      'charge',
      'trip',
      () => new Promise((resolve) => setTimeout(resolve, delayMs, { ref: 'charge' })),
    );

    await jest.runAllTimersAsync();

    expect(await result).toEqual(expected);
  });

  it('leaves no timer after a reply', async () => {
    await callGateway('findCharge', 'trip', async () => null);

    expect(jest.getTimerCount()).toBe(0);
  });
});
