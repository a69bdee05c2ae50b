import NetInfo from '@react-native-community/netinfo';
import { act, cleanup, render } from '@testing-library/react-native';
import { getReactNativePersistence } from 'firebase/auth';
import { doc, getDocFromServer, setLogLevel } from 'firebase/firestore';

import { closeClient, createEmulatorClient, signInAs } from '../../../dev/client/emulatorClient';
import { App } from '../../../frontend/src/App';
import { type Actor, cancelLeftoverRequests } from '../actors/actors';
import { closeClients, getEmulatorPorts } from '../actors/clients';
import { getShareUrl } from '../emulators/addresses';
import { createTestAdapters } from './createTestAdapters';
import { startNetworkLink } from './networkLink';

type RenderOptions = NonNullable<Parameters<typeof createTestAdapters>[0]> & {
  /** Signs in before the first render. Omit it to start signed out, or with a stored sign-in. */
  user?: Pick<Actor, 'id'>;
  isServerReachable?: boolean;
};

let closeRunningApp: (() => Promise<void>) | undefined;

/** Ends the app as the system would. Only `adapters.storage.items` survives. */
export async function killApp(): Promise<void> {
  cleanup();
  await closeRunningApp?.();
  closeRunningApp = undefined;
}

// Tests cut the connection on purpose, and the SDK logs each failed stream.
setLogLevel('silent');

afterEach(async () => {
  await killApp();
  await cancelLeftoverRequests();
});
afterAll(closeClients);

/** Renders the whole app against the emulators. One app runs at a time; other users are actors. */
export async function renderApp({
  user,
  isServerReachable = true,
  ...adapterOptions
}: RenderOptions = {}) {
  await killApp();
  const adapters = createTestAdapters(adapterOptions);
  const ports = getEmulatorPorts();
  const firestoreLink = await startNetworkLink(ports.firestore, isServerReachable);
  const functionsLink = await startNetworkLink(ports.functions, isServerReachable);
  const links = [firestoreLink, functionsLink];
  const client = createEmulatorClient(
    { auth: ports.auth, firestore: firestoreLink.port, functions: functionsLink.port },
    // The stored sign-in is keyed by the app's name, so a restart must reuse it.
    { authPersistence: getReactNativePersistence(adapters.storage), appName: 'appUnderTest' },
  );
  let isReachable = isServerReachable;
  closeRunningApp = async () => {
    // The emulator forgets a listener only when told to. Any answer shows that it has been told.
    if (isReachable) await getDocFromServer(doc(client.firestore, 'denied/read')).catch(() => {});
    await closeClient(client);
    links.forEach((link) => link.close());
  };
  if (user) await signInAs(client, user.id);

  const addNetworkListener = jest.mocked(NetInfo.addEventListener).mockClear();
  render(<App adapters={adapters} firebase={client} shareBaseUrl={getShareUrl()} />);

  function setServerReachable(value: boolean): void {
    isReachable = value;
    links.forEach((link) => link.setConnected(value));
  }
  const reportNetwork = (state) =>
    act(async () => addNetworkListener.mock.calls.forEach(([listener]) => listener(state)));
  return {
    adapters,
    client,
    /** Cuts or restores the connection, without telling the app. */
    setServerReachable,
    /** Sends a NetInfo event, true or not. */
    reportNetwork,
    async setAirplaneMode(isOn: boolean) {
      setServerReachable(!isOn);
      await reportNetwork({ isConnected: !isOn, isInternetReachable: !isOn });
    },
  };
}
