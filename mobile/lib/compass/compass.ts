import { watchHeadingAsync } from 'expo-location';

import { stopperFor } from '@/lib/position/subscription';

import { type HeadingListener, trueHeadingDeg } from './angles';

/** On a phone the compass comes with the location permission. */
export async function askCompassAccess(): Promise<void> {}

/** Android allows one listener at a time. A phone with no sensor never calls it. */
export const watchHeading = (listener: HeadingListener): (() => void) =>
  stopperFor(
    watchHeadingAsync((reading) => {
      // iOS marks a heading that it could not take with a negative magnetic one.
      if (reading.magHeading >= 0) listener(trueHeadingDeg(reading));
    }),
  );
