import type { Tags } from '../feature';
import { matcher, type TagPattern } from './tagPattern';

export const SCHOOLS: TagPattern[] = [
  { amenity: 'school,kindergarten,childcare,preschool' },
  { building: 'school,kindergarten' },
];

/** Behind a fence or a ticket gate, whatever the tags of the things inside say. */
export const CLOSED_GROUNDS: TagPattern[] = [
  { landuse: 'military' },
  { amenity: 'prison' },
  { aeroway: 'aerodrome' },
  { tourism: 'zoo,theme_park' },
  { leisure: 'water_park' },
  { leisure: 'park,garden', fee: 'yes' },
];

export const WAYS: TagPattern[] = [
  {
    highway:
      'footway,path,pedestrian,steps,cycleway,bridleway,track,living_street,residential,service,' +
      'unclassified,road,tertiary,tertiary_link,secondary,secondary_link,primary,primary_link,trunk',
  },
  { man_made: 'pier' },
];

export const PRIVATE: TagPattern = { access: 'private,no,members,permit,residents,military' };

export const ENTRANCES: TagPattern[] = [{ entrance: 'main,yes' }];

export const isSchool = matcher(...SCHOOLS);
export const isEntrance = matcher(...ENTRANCES);

const isLand = matcher(
  { landuse: '*' },
  { leisure: 'park,garden,golf_course,sports_centre,marina,resort,nature_reserve' },
);
const isGated = matcher(...CLOSED_GROUNDS);
const isWay = matcher(...WAYS);
const welcomesWalkers = matcher({ foot: 'yes,designated,permissive' });
const barsThePublic = matcher(PRIVATE, { 'garden:type': 'residential,private' });
const isUnfitToWalk = matcher(
  { foot: 'no,private' },
  { motorroad: 'yes' },
  { highway: 'motorway,motorway_link,construction,proposed,raceway' },
  // A phone has no position in a tunnel or deep indoors, so arrival could never fire there.
  { tunnel: 'yes' },
  { indoor: 'yes' },
  {
    sac_scale:
      'demanding_mountain_hiking,alpine_hiking,demanding_alpine_hiking,difficult_alpine_hiking',
  },
);

export const isPrivate = (tags: Tags): boolean => barsThePublic(tags) && !welcomesWalkers(tags);

export const isWalkable = (tags: Tags): boolean =>
  isWay(tags) && !isPrivate(tags) && !isUnfitToWalk(tags);

export const isClosedGround = (tags: Tags): boolean =>
  isGated(tags) || (isLand(tags) && isPrivate(tags));

/** The walker must be able to arrive without going indoors or buying a ticket. */
export const isReachedFromOutside = matcher({ building: '*' }, { fee: 'yes' });
