import { type Outing, SPEED_M_PER_MIN } from '@thataway/contract';

export interface Band {
  fromM: number;
  toM: number;
}

/** The straight-line distances that make a trip of this length. */
export function targetBand({ durationMin, mode }: Outing): Band {
  const reachM = SPEED_M_PER_MIN[mode] * durationMin;
  return { fromM: 0.3 * reachM, toM: 0.45 * reachM };
}

/** Half as wide again, about its middle. */
export function widen({ fromM, toM }: Band): Band {
  const marginM = (toM - fromM) / 4;
  return { fromM: fromM - marginM, toM: toM + marginM };
}
