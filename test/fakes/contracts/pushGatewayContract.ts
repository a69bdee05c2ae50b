import type { PushGateway } from '../../../backend/src/gateways/pushGateway';

/** What the backend assumes of any PushGateway. `userId` names a user who can receive messages. */
export function describePushGatewayContract(createGateway: () => PushGateway, userId: string) {
  describe('PushGateway contract', () => {
    test('register returns a token', async () => {
      expect(await createGateway().register(userId)).toEqual(expect.any(String));
    });

    test('a repeated registration returns the same token', async () => {
      const gateway = createGateway();
      const token = await gateway.register(userId);
      expect(await gateway.register(userId)).toBe(token);
    });

    test('send resolves for a registered user', async () => {
      const gateway = createGateway();
      await gateway.register(userId);
      await expect(
        gateway.send(userId, 'New quote', '₹2,400', 'request-1'),
      ).resolves.toBeUndefined();
    });

    test('send resolves for a user who never registered', async () => {
      const delivery = createGateway().send('unregistered', 'New quote', '₹2,400', 'request-1');
      await expect(delivery).resolves.toBeUndefined();
    });
  });
}
