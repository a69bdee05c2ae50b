import { describePushGatewayContract } from '../../test/fakes/contracts/pushGatewayContract';
import { createFakePushGateway } from './fakePushGateway';

describePushGatewayContract(createFakePushGateway, 'rider-1');

test('records a sent message', async () => {
  const gateway = createFakePushGateway();
  await gateway.send('rider-1', 'New quote', '₹2,400', 'request-1');
  expect(gateway.sentMessages).toEqual([
    { userId: 'rider-1', title: 'New quote', body: '₹2,400', refId: 'request-1' },
  ]);
});

test('rejects and records nothing while set to fail', async () => {
  const gateway = createFakePushGateway();
  gateway.setFailing(true);
  await expect(gateway.send('rider-1', 'New quote', '₹2,400', 'request-1')).rejects.toThrow();
  expect(gateway.sentMessages).toEqual([]);
});
