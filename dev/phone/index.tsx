import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { deviceAdapters } from '../../frontend/src/adapters/deviceAdapters';
import { App } from '../../frontend/src/App';
import { connectToEmulators } from '../adapters/connectToEmulators';
import { TestCardForm } from '../adapters/TestCardForm';

// The emulators run on the computer that serves this bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
const backend = connectToEmulators(metroHost, getReactNativePersistence(deviceAdapters.storage));
const adapters = { ...deviceAdapters, CardForm: TestCardForm };

registerRootComponent(() => <App adapters={adapters} {...backend} />);
