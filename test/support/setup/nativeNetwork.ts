// Gives the React Native build of the firebase package a transport that reaches the emulators.
import { setImmediate } from 'node:timers/promises';

import { configure } from '@testing-library/react-native';
import NodeXMLHttpRequest from 'xhr2';

/** Firestore sends an empty string with each GET, which xhr2 would warn about. */
class XMLHttpRequest extends NodeXMLHttpRequest {
  send(body) {
    super.send(body || null);
  }
}

Object.assign(globalThis, { self: globalThis, XMLHttpRequest });

// A cold Functions worker or transform cache delays the first result by up to 30 s.
configure({ asyncUtilTimeout: 30_000 });

// Loading a test file blocks the event loop for longer than the emulators keep an idle socket open.
// One full iteration of the loop lets fetch discard such sockets instead of reusing them.
beforeAll(async () => {
  await setImmediate();
  await setImmediate();
});

// Real listeners update the tree at any time, not only inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
