import { pointSchema } from '@thataway/contract';
import { z } from 'zod';

export const fixSchema = pointSchema.extend({
  /** Epoch milliseconds, by the receiver's clock. */
  t: z.number(),
  accuracyM: z.number(),
});
export type Fix = z.infer<typeof fixSchema>;

/** A fix as a device reports it, before anything has been checked. */
export interface RawFix extends Omit<Fix, 'accuracyM'> {
  accuracyM?: number | null;
  speedMps?: number | null;
  courseDeg?: number | null;
}

export type FixListener = (fixes: RawFix[]) => void;

/** A fix worse than this is too vague to draw from, steer by or tap on. */
export const USABLE_ACCURACY_M = 100;

/** Receivers report "I don't know" as (0, 0), or as a missing or negative accuracy. */
export const isReading = (fix: RawFix): fix is RawFix & Fix =>
  Number.isFinite(fix.t) &&
  Math.abs(fix.lat) <= 90 &&
  Math.abs(fix.lon) <= 180 &&
  (fix.lat !== 0 || fix.lon !== 0) &&
  Number.isFinite(fix.accuracyM) &&
  (fix.accuracyM ?? -1) >= 0;

export const isUsable = (fix: RawFix): fix is RawFix & Fix =>
  isReading(fix) && fix.accuracyM <= USABLE_ACCURACY_M;

/** The browser's shape, which expo-location shares. */
export interface DevicePosition {
  timestamp: number;
  coords: Pick<GeolocationCoordinates, 'latitude' | 'longitude' | 'speed' | 'heading'> & {
    accuracy: number | null;
  };
}

export const toRawFix = ({ timestamp, coords }: DevicePosition): RawFix => ({
  t: Math.round(timestamp),
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
  speedMps: coords.speed,
  courseDeg: coords.heading,
});
