// Gives the React Native build of the firebase package a transport that reaches the emulators.
import { Agent } from 'node:http';

import { configure } from '@testing-library/react-native';
import NodeXMLHttpRequest from 'xhr2';

// The Firestore emulator closes a socket after a long poll, so reusing it would reset the stream.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

class TestXMLHttpRequest extends NodeXMLHttpRequest {
  send(body) {
    // Firestore passes an empty body with each GET, about which xhr2 would warn.
    super.send(body || undefined);
  }
}

Object.assign(globalThis, { self: globalThis, XMLHttpRequest: TestXMLHttpRequest });

// A cold Functions worker or transform cache delays the first result by up to 30 s.
configure({ asyncUtilTimeout: 30_000 });
