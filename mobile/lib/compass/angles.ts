import { compassDeg, RADIANS_PER_DEGREE } from '@thataway/contract';

export type HeadingListener = (headingDeg: number) => void;

/** True north where the phone knows it. Exactly -1 means unknown: Android's other negatives are real. */
export const trueHeadingDeg = (reading: { trueHeading: number; magHeading: number }): number =>
  compassDeg(reading.trueHeading === -1 ? reading.magHeading : reading.trueHeading);

/**
 * The heading from a browser's three orientation angles. It is taken from the phone's right-hand
 * edge, which stays level whether the phone is held flat or upright, where `alpha` alone is lost.
 */
export function orientationHeadingDeg(alphaDeg: number, betaDeg: number, gammaDeg: number): number {
  const beta = betaDeg * RADIANS_PER_DEGREE;
  const gamma = gammaDeg * RADIANS_PER_DEGREE;
  const twist = Math.atan2(Math.sin(beta) * Math.sin(gamma), Math.cos(gamma));
  return compassDeg(-alphaDeg - twist / RADIANS_PER_DEGREE);
}
