import { QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { startSession } from './session';

// Firebase Auth never reports a user, as while it waits for the network.
jest.mock('../services/auth', () => ({ subscribeToUserId: () => () => {} }));
jest.mock('./connectionMonitor', () => ({ startConnectionMonitor: () => () => {} }));

test('opens a stored account before Firebase Auth has reported its user', async () => {
  const state = { account: { userId: 'rider-1', isAdmin: false } };
  const storage = {
    getItem: (key) => (key === 'farelane.account' ? JSON.stringify({ state, version: 1 }) : null),
    setItem: jest.fn(),
  };
  const onReady = jest.fn();

  const stopSession = startSession({
    listeners: { stopAll: jest.fn() },
    queryClient: new QueryClient(),
    storage,
    onReady,
  });

  await waitFor(() => expect(onReady).toHaveBeenCalled());
  stopSession();
});
