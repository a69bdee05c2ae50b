import type { Adapters } from '../../../frontend/src/adapters/types';
import { TestCardForm } from '../../adapters/TestCardForm';
import { PreviewDateTimePicker } from '../dateTimePicker/PreviewDateTimePicker';
import { PreviewMapView } from '../map/PreviewMapView';
import { createPreviewPermission } from './previewPermission';
import { createSimulatedLocation } from './simulatedLocation';

const locationPermission = createPreviewPermission('location');
const notificationPermission = createPreviewPermission('notifications');

export const previewAdapters: Adapters = {
  MapView: PreviewMapView,
  DateTimePicker: PreviewDateTimePicker,
  CardForm: TestCardForm,
  location: createSimulatedLocation(locationPermission),
  // No push reaches a browser tab, so there are no taps to report.
  notifications: { ...notificationPermission, subscribeToTaps: () => () => {} },
  storage: {
    getItem: async (key) => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
    removeItem: async (key) => sessionStorage.removeItem(key),
  },
  system: {
    async shareText(message) {
      window.prompt('A phone opens its share sheet with this text:', message);
    },
    async openSettings() {
      if (window.confirm('A phone opens its settings. Allow location and notifications?')) {
        locationPermission.grantPermission();
        notificationPermission.grantPermission();
        // AppState listens to this event, as if the user had come back to the app.
        document.dispatchEvent(new Event('visibilitychange'));
      }
    },
  },
};
