import type { Coordinates } from '@farelane/domain';
import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type MapMarkerKind = 'pickup' | 'dropoff' | 'currentLocation' | 'price' | 'label';

export interface MapMarker {
  id: string;
  kind: MapMarkerKind;
  position: Coordinates;
  /** The text of a `price` or `label` pill, or a caption above any other kind. */
  label?: string;
  onPress?: () => void;
}

export interface MapVehicle {
  position: Coordinates;
  /** Degrees clockwise from north. */
  heading: number | null;
}

export interface MapCircle {
  centre: Coordinates;
  radiusKm: number;
}

/** Either points to fit, or a circle to fit. Compared by value, so it needs no memoisation. */
export type MapCamera = { points: Coordinates[] } | MapCircle;

export interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapViewProps {
  /** Followed until the user moves the map, and again after `recentreCount` changes. */
  camera: MapCamera;
  recentreCount?: number;
  /** Heights that a bar and a sheet cover. The camera and its centre use the area between them. */
  padding?: MapPadding;
  markers?: MapMarker[];
  vehicle?: MapVehicle | null;
  /** Drawn as a dotted arc. */
  plannedRoute?: { from: Coordinates; to: Coordinates } | null;
  /** Drawn as a solid line. */
  drivenPath?: Coordinates[];
  circle?: MapCircle | null;
  /** Defaults to true. A static map ignores touches, so it can sit in a scroll view. */
  isInteractive?: boolean;
  /** Called for the user's gestures only. */
  onMoveStart?: () => void;
  /** Called for the user's gestures only. */
  onMoveEnd?: (centre: Coordinates) => void;
  accessibilityLabel?: string;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
}

/** A modal that is open while it is mounted. Times are epoch milliseconds, shown in `region.timeZone`. */
export interface DateTimePickerProps {
  title: string;
  /** `date` keeps the time of day of `value`; `time` keeps its date. */
  mode: 'date' | 'time';
  value: number;
  /** The bounds limit the selectable days only: the form still validates the result. */
  minimum?: number;
  maximum?: number;
  onConfirm: (value: number) => void;
  onCancel: () => void;
}

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface PermissionAdapter {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

export interface LocationFix extends Coordinates {
  /** Degrees clockwise from north, or null when unknown. */
  heading: number | null;
  /** Epoch milliseconds on the phone's clock, which can differ from the server's. */
  timestamp: number;
}

export interface TrackingOptions {
  /** Called at least every few seconds, standing still too. The caller throttles. */
  onFix: (fix: LocationFix) => void;
  /** Tracking stays on after an error, and fixes resume when the source recovers. */
  onError: (error: Error) => void;
  /** Where the driver is heading. A hint that a GPS receiver ignores. */
  target?: Coordinates;
}

export interface LocationAdapter extends PermissionAdapter {
  /** Rejects without permission or when no position is available. */
  getCurrentPosition: () => Promise<Coordinates>;
  /** Replaces the options when tracking is already on. Rejects when tracking cannot start. */
  startTracking: (options: TrackingOptions) => Promise<void>;
  stopTracking: () => Promise<void>;
}

export interface NotificationsAdapter extends PermissionAdapter {
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (onTap: (refId: string) => void) => () => void;
}

export interface StorageAdapter {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface SystemAdapter {
  /** Opens the system share sheet. Resolves also when the user dismisses it. */
  shareText: (message: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}

export interface CardFormHandle {
  /** Resolves to a card token, or to null after showing the errors at their fields. */
  tokenize: () => Promise<string | null>;
}

export interface CardFormProps {
  ref: Ref<CardFormHandle>;
  isDisabled?: boolean;
}

/** Everything that needs the phone's hardware, system UI or a vendor. The entry point supplies it. */
export interface Adapters {
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null while no payment vendor is integrated. */
  CardForm: ComponentType<CardFormProps> | null;
  location: LocationAdapter;
  notifications: NotificationsAdapter;
  storage: StorageAdapter;
  system: SystemAdapter;
}
