// Gives the React Native build of the firebase package a transport that reaches the emulators.
import { Agent } from 'node:http';

import { configure } from '@testing-library/react-native';
import NodeXMLHttpRequest from 'xhr2';

/** Firestore sends an empty string with each GET, which xhr2 would warn about. */
class XMLHttpRequest extends NodeXMLHttpRequest {
  // Node reuses sockets that an emulator is closing, and Firestore retries only after 5 to 15 s.
  nodejsHttpAgent = new Agent({ keepAlive: false });

  send(body) {
    super.send(body || null);
  }
}

Object.assign(globalThis, { self: globalThis, XMLHttpRequest });

// A cold Functions worker or transform cache delays the first result by up to 30 s.
configure({ asyncUtilTimeout: 30_000 });

// Real listeners update the tree at any time, not only inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// For the same reason a screen can be replaced between a query and a tap. Each failure is logged.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
