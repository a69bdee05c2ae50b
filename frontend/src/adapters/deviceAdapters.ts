import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform, Share } from 'react-native';

import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { deviceLocation } from './deviceLocation';
import { deviceNotifications } from './deviceNotifications';
import { GoogleMapView } from './map/GoogleMapView';
import type { Adapters } from './types';

export const deviceAdapters: Adapters = {
  MapView: GoogleMapView,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  CardForm: null,
  location: deviceLocation,
  notifications: deviceNotifications,
  storage: AsyncStorage,
  system: {
    async shareText(message) {
      await Share.share({ message });
    },
    openSettings: () => Linking.openSettings(),
  },
};
