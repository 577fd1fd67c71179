import type { KindCode } from '@thataway/contract';

import type { Tags } from '../feature';
import { type Shape, spanM } from '../shape';
import type { DropReason } from '../summary';
import { isPrivate, isSchool } from './access';
import { matcher } from './tagPattern';

/** An unnamed park any smaller is a verge or a traffic island. */
const SMALLEST_PARK_M = 25;
/** Hours such as `closed` or `off || "being renovated"`, which no day will change. */
const NEVER_OPEN = /^(closed|off)[\s|;]*(".*")?$/i;
const PLAQUES = 'plaque,blue_plaque,stolperstein,ghost_bike';

const isDisused = matcher({ disused: 'yes' }, { abandoned: 'yes' }, { building: 'construction' });

/** A café's customers are anyone; a hotel's playground, garden or beach is for its guests. */
const isForGuests = matcher(
  { access: 'customers,unknown', leisure: 'park,garden,playground' },
  { access: 'customers', natural: 'beach' },
  { access: 'customers', man_made: 'pier' },
);

const isSlight = matcher(
  { memorial: PLAQUES },
  { 'memorial:type': PLAQUES },
  { fountain: 'bubbler,drinking,bottle_refill' },
  { water: '*', intermittent: 'yes' },
);

const isMarkedIndoors = matcher({ indoor: 'yes,room' }, { location: 'indoor,underground' });

/** A relief on a metro platform, or a congregation upstairs in an office block. */
const isOutOfSight = (tags: Tags): boolean =>
  isMarkedIndoors(tags) || Boolean(Number.parseFloat(tags.level ?? ''));

function isWorthTheWalk(tags: Tags, kind: KindCode, shape: Shape): boolean {
  if (kind === 'park') {
    return Boolean(tags.name) || shape.form === 'point' || spanM(shape.box) >= SMALLEST_PARK_M;
  }
  if (kind !== 'landmark' && kind !== 'church' && kind !== 'waterfront') return true;
  return !isSlight(tags) && !isOutOfSight(tags);
}

/** Why a place's own tags and size rule it out, if they do. */
export function dudReason(tags: Tags, kind: KindCode, shape: Shape): DropReason | undefined {
  if (isSchool(tags)) return 'at a school';
  if (isPrivate(tags) || isForGuests(tags)) return 'private';
  if (isDisused(tags) || NEVER_OPEN.test(tags.opening_hours ?? '')) return 'disused';
  return isWorthTheWalk(tags, kind, shape) ? undefined : 'not worth the walk';
}
