import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { browserSessionPersistence } from 'firebase/auth';

import { App } from '../../frontend/src/App';
import { connectToEmulators } from '../adapters/connectToEmulators';
import { previewAdapters } from './adapters/previewAdapters';
import { addSwitchStyle } from './addSwitchStyle';
import { followFontScale } from './followFontScale';
import { keepDialogRoles } from './keepDialogRoles';

addSwitchStyle();
followFontScale();
keepDialogRoles();

// Session persistence gives each tab its own account, so a rider and an operator can run side by side.
const backend = connectToEmulators(window.location.hostname, browserSessionPersistence);

registerRootComponent(() => <App adapters={previewAdapters} {...backend} />);
