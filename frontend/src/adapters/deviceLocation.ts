import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { lightTheme } from '../constants/theme';
import { toPermissionStatus } from './toPermissionStatus';
import type { LocationAdapter, LocationFix, TrackingOptions } from './types';

const TASK_NAME = 'trip-tracking';
const WATCHER_RETRY_DELAY_MS = 5000;
const MAX_POSITION_AGE_MS = 60_000;
const MAX_POSITION_ERROR_METRES = 100;
const MIN_HEADING_SPEED_METRES_PER_SECOND = 0.5;

// A zero distance interval keeps fixes coming while the car stands still.
const locationOptions: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 0,
  timeInterval: 2000,
  mayShowUserSettingsDialog: false,
};

const taskOptions: Location.LocationTaskOptions = {
  ...locationOptions,
  activityType: Location.ActivityType.AutomotiveNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Sharing your location',
    notificationBody: 'Your rider can follow the car until the trip ends.',
    notificationColor: lightTheme.colors.brand,
    killServiceOnDestroy: true,
  },
};

let mayShowUserSettingsDialog = true;
let trackingOptions: TrackingOptions | null = null;
let watcher: Location.LocationSubscription | null = null;
let watcherRetryTimer: ReturnType<typeof setTimeout> | undefined;
let operationQueue: Promise<void> = Promise.resolve();

/** Runs starts and stops one at a time, so that a slow stop cannot end a later start. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  operationQueue = operationQueue.then(operation, operation);
  return operationQueue;
}

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  // Without a course, iOS reports a heading of -1 and Android reports 0.
  const isMoving = (coords.speed ?? 0) >= MIN_HEADING_SPEED_METRES_PER_SECOND;
  const heading =
    isMoving && coords.heading !== null && coords.heading >= 0 ? coords.heading : null;
  return { lat: coords.latitude, lng: coords.longitude, heading, timestamp };
}

function reportLocation(location: Location.LocationObject): void {
  trackingOptions?.onFix(toLocationFix(location));
}

/**
 * Android offers to turn location on until a request fails. Declining returns to the app, which
 * requests the position again, so the dialog would otherwise never stay closed.
 */
async function requestLocation(): Promise<Location.LocationObject> {
  try {
    return await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog,
    });
  } catch (error) {
    mayShowUserSettingsDialog = false;
    throw error;
  }
}

function stopWatcher(): void {
  clearTimeout(watcherRetryTimer);
  watcher?.remove();
  watcher = null;
}

async function restartWatcher(): Promise<void> {
  stopWatcher();
  if (trackingOptions) {
    watcher = await Location.watchPositionAsync(locationOptions, reportLocation, retryWatcher);
  }
}

/** An error ends the watcher's stream on iOS, so it has to be started again. */
function retryWatcher(reason: unknown): void {
  trackingOptions?.onError(new Error(`Location watcher failed: ${String(reason)}`));
  clearTimeout(watcherRetryTimer);
  watcherRetryTimer = setTimeout(() => {
    enqueueOperation(restartWatcher).catch(retryWatcher);
  }, WATCHER_RETRY_DELAY_MS);
}

async function startUpdates(): Promise<void> {
  stopWatcher();
  try {
    await Location.startLocationUpdatesAsync(TASK_NAME, taskOptions);
  } catch {
    // The system can refuse a background task, for example while the app is not visible.
    await restartWatcher();
  }
}

async function stopUpdates(): Promise<void> {
  stopWatcher();
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

// TaskManager requires the definition at module scope.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  TASK_NAME,
  async ({ data, error }) => {
    if (!trackingOptions) {
      // The registration outlived the process that made it, and nothing receives its fixes.
      await enqueueOperation(stopUpdates);
    } else if (error) {
      trackingOptions.onError(new Error(`Location task failed: ${error.message}`));
    } else {
      data.locations.forEach(reportLocation);
    }
  },
);

export const deviceLocation: LocationAdapter = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await Location.requestForegroundPermissionsAsync()),

  async getCurrentPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({
        maxAge: MAX_POSITION_AGE_MS,
        requiredAccuracy: MAX_POSITION_ERROR_METRES,
      })) ?? (await requestLocation());
    return { lat: coords.latitude, lng: coords.longitude };
  },

  startTracking(options) {
    trackingOptions = options;
    return enqueueOperation(startUpdates);
  },

  stopTracking() {
    trackingOptions = null;
    return enqueueOperation(stopUpdates);
  },
};
