import type { Units } from '@/lib/settings/settings';

const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;

const SCALES = {
  metric: { small: 'm', smallM: 1, smallBelow: 2000, large: 'km', largeM: 1000 },
  imperial: {
    small: 'ft',
    smallM: METRES_PER_FOOT,
    smallBelow: 2000,
    large: 'mi',
    largeM: METRES_PER_MILE,
  },
} as const;

const SPOKEN = { m: 'metres', km: 'kilometres', ft: 'feet', mi: 'miles' };

/** Rounded no finer than a phone can tell, so the last digit does not flicker. */
export function distanceParts(metres: number, units: Units) {
  const { small, smallM, smallBelow, large, largeM } = SCALES[units];
  const step = metres / smallM < 100 ? 5 : 10;
  const rounded = Math.round(metres / smallM / step) * step;
  if (rounded < smallBelow) return { figure: String(rounded), unit: small };
  const amount = metres / largeM;
  return { figure: amount.toFixed(amount < 0.995 ? 2 : amount < 99.95 ? 1 : 0), unit: large };
}

export function formatDistance(metres: number, units: Units): string {
  const { figure, unit } = distanceParts(metres, units);
  return `${figure} ${unit}`;
}

export function speakDistance(metres: number, units: Units): string {
  const { figure, unit } = distanceParts(metres, units);
  return `${figure} ${SPOKEN[unit]}`;
}
