import { region, type Coordinates } from '@farelane/domain';
import { Pressable, Text, View } from 'react-native';

import { TestCardForm } from '../../../dev/adapters/TestCardForm';
import type {
  Adapters,
  DateTimePickerProps,
  LocationFix,
  MapViewProps,
  PermissionStatus,
  TrackingOptions,
} from '../../../frontend/src/adapters/types';

/** Read its props with `getByTestId('map').props`; pan it with `fireEvent(map, 'moveEnd', centre)`. */
function TestMapView(props: MapViewProps) {
  return (
    <View {...props} testID="map">
      {props.markers?.map(({ id, label, onPress }) => (
        <Pressable key={id} testID={`map-marker-${id}`} onPress={onPress}>
          <Text aria-hidden>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

/** Choose a time with `fireEvent(getByTestId('date-time-picker'), 'confirm', epochMs)`. */
function TestDateTimePicker(props: DateTimePickerProps) {
  return <View {...props} testID="date-time-picker" />;
}

function createTestPermission(initialStatus: PermissionStatus) {
  let status = initialStatus;
  return {
    getPermission: async () => status,
    /** The user accepts a first prompt and repeats an earlier refusal. */
    requestPermission: async () => {
      status = status === 'undetermined' ? 'granted' : status;
      return status;
    },
    setPermission: (nextStatus: PermissionStatus) => {
      status = nextStatus;
    },
  };
}

function createTestLocation(initialStatus: PermissionStatus, initialPosition: Coordinates) {
  const permission = createTestPermission(initialStatus);
  let position = initialPosition;
  let sourceError: Error | null = null;
  let trackingOptions: TrackingOptions | null = null;

  async function assertPermission() {
    const status = await permission.getPermission();
    if (status !== 'granted') {
      throw new Error(`Location permission is ${status}, expected granted`);
    }
  }

  return {
    ...permission,
    async getCurrentPosition() {
      await assertPermission();
      if (sourceError) {
        throw sourceError;
      }
      return position;
    },
    async startTracking(options: TrackingOptions) {
      await assertPermission();
      trackingOptions = options;
    },
    async stopTracking() {
      trackingOptions = null;
    },
    isTracking: () => trackingOptions !== null,
    /** Moves the phone, and ends a failure that `emitError` started. */
    emitFix(fix: Coordinates & Partial<LocationFix>) {
      const { lat, lng, heading = null, timestamp = Date.now() } = fix;
      position = { lat, lng };
      sourceError = null;
      trackingOptions?.onFix({ lat, lng, heading, timestamp });
    },
    emitError(error = new Error('Location is unavailable')) {
      sourceError = error;
      trackingOptions?.onError(error);
    },
  };
}

function createTestNotifications(initialStatus: PermissionStatus) {
  const listeners = new Set<(refId: string) => void>();
  return {
    ...createTestPermission(initialStatus),
    subscribeToTaps(onTap: (refId: string) => void) {
      listeners.add(onTap);
      return () => void listeners.delete(onTap);
    },
    emitTap: (refId: string) => listeners.forEach((listener) => listener(refId)),
  };
}

function createTestStorage(items: Map<string, string>) {
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

interface TestAdaptersOptions {
  locationPermission?: PermissionStatus;
  notificationPermission?: PermissionStatus;
  position?: Coordinates;
  /** Pass an earlier `storage.items` to simulate a restart. */
  storedItems?: Map<string, string>;
}

export function createTestAdapters({
  locationPermission = 'granted',
  notificationPermission = 'granted',
  position = region.defaultMapCentre,
  storedItems = new Map(),
}: TestAdaptersOptions = {}) {
  return {
    MapView: TestMapView,
    DateTimePicker: TestDateTimePicker,
    CardForm: TestCardForm,
    location: createTestLocation(locationPermission, position),
    notifications: createTestNotifications(notificationPermission),
    storage: createTestStorage(storedItems),
    system: {
      shareText: jest.fn(async (_message: string) => {}),
      openSettings: jest.fn(async () => {}),
    },
  } satisfies Adapters;
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
