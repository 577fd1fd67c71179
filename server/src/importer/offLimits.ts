import type { Point } from '@thataway/contract';

import { boxAt } from '../places/box';
import { centreOf, indexShapes, nearestPoint, spanM } from './shape';
import type { Grounds, Prospect } from './survey';

/** Around a school that is mapped with no outline. */
const SCHOOL_POINT_MARGIN_M = 25;
/** Keeps a pin off the fence and the wall. */
const SCHOOL_EDGE_MARGIN_M = 2;
/** A playground beside a school whose yard is not mapped is that yard. */
const SCHOOL_PLAYGROUND_MARGIN_M = 30;

function marginM({ reason, shape }: Grounds, { kind }: Prospect): number {
  if (reason !== 'at a school') return 0;
  if (kind === 'playground_park') return SCHOOL_PLAYGROUND_MARGIN_M;
  return shape.form === 'area' ? SCHOOL_EDGE_MARGIN_M : SCHOOL_POINT_MARGIN_M;
}

export type OffLimits = ReturnType<typeof mapOffLimits>;

/** Judges by geometry what a place's own tags never show: a café in a school, a statue in a zoo. */
export function mapOffLimits(allGrounds: Grounds[]) {
  const near = indexShapes(allGrounds, SCHOOL_PLAYGROUND_MARGIN_M);

  const groundsAt = (point: Point, prospect: Prospect): Grounds[] =>
    near(boxAt(point)).filter(
      (grounds) =>
        grounds.placeId !== prospect.placeId &&
        nearestPoint(grounds.shape, point).gapM <= marginM(grounds, prospect),
    );

  return {
    /** The grounds that forbid a pin at this point, if any. */
    forbidding: (pin: Point, prospect: Prospect): Grounds | undefined =>
      groundsAt(pin, prospect)[0],

    /** The grounds that the place belongs to. A park with a nursery at its centre has none. */
    enclosing(prospect: Prospect): Grounds | undefined {
      const { box } = prospect.shape;
      return groundsAt(centreOf(box), prospect).find(
        (grounds) => spanM(box) <= spanM(grounds.shape.box) + 2 * marginM(grounds, prospect),
      );
    },
  };
}
