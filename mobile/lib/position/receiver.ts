import { APP_NAME, SECOND_MS } from '@thataway/contract';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { type DevicePosition, type FixListener, type RawFix, toRawFix } from './fix';
import { stopperFor } from './subscription';

export const POCKET_TASK = 'thataway.trip';

// An Android task can fall back to the preset's own intervals, and every other preset ignores
// moves under 25 m: a walker standing at the door would never get a second reading.
const EVERY_SECOND: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

export function fromDevice(position: DevicePosition): RawFix {
  const fix = toRawFix(position);
  // Android reports a missing accuracy as 0.
  return Platform.OS === 'android' && fix.accuracyM === 0 ? { ...fix, accuracyM: null } : fix;
}

/** What the system already has, however old. */
export async function cachedFix(): Promise<RawFix | null> {
  const position = await Location.getLastKnownPositionAsync().catch(() => null);
  return position && fromDevice(position);
}

/** Prompt, but it stops when the phone locks. Returns the way to stop it. */
export const watchFixes = (listener: FixListener): (() => void) =>
  stopperFor(Location.watchPositionAsync(EVERY_SECOND, (at) => listener([fromDevice(at)])));

/** Carries on in a pocket under "while using" permission, if started with the app on screen. */
export const startPocketUpdates = (): Promise<void> =>
  Location.startLocationUpdatesAsync(POCKET_TASK, {
    ...EVERY_SECOND,
    activityType: Location.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Trip under way',
      notificationBody: `${APP_NAME} is following your trip. Your position stays on this phone.`,
    },
  });

export async function stopPocketUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(POCKET_TASK)) {
    await Location.stopLocationUpdatesAsync(POCKET_TASK);
  }
}
