import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { deviceAdapters } from './src/adapters/deviceAdapters';
import { App } from './src/App';
import { createFirebaseClient } from './src/services/firebase';
import { readSettings } from './src/settings';

const { firebaseOptions, shareBaseUrl } = readSettings();
const firebase = createFirebaseClient({
  options: firebaseOptions,
  authPersistence: getReactNativePersistence(deviceAdapters.storage),
});

registerRootComponent(() =>
  createElement(App, { adapters: deviceAdapters, firebase, shareBaseUrl }),
);
