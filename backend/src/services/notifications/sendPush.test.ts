import { PUSH_TIMEOUT_MS, sendPush } from './sendPush';

jest.mock('firebase-functions/logger');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('stops waiting for a push gateway that never answers', async () => {
  const context = { gateways: { push: { send: () => new Promise(() => {}) } } };
  const onFinished = jest.fn();
  sendPush(context, [{ userId: 'rider', title: 'New quote', body: '', refId: 'request' }]).then(
    onFinished,
  );

  await jest.advanceTimersByTimeAsync(PUSH_TIMEOUT_MS);

  expect(onFinished).toHaveBeenCalled();
});
