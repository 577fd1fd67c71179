import type { KindCode } from '@thataway/contract';

import type { Tags } from '../feature';
import { matcher, type TagPattern } from './tagPattern';

/** With no plain name, a place needs a name of its own. */
type Row = [kind: KindCode, tags: TagPattern, plainName?: string];

const PUBLIC = 'yes,public,permissive';

/** Which OpenStreetMap tags make which kind. The first row that matches wins. */
// prettier-ignore
export const KIND_TABLE: Row[] = [
  ['museum',          { tourism: 'museum' }],
  ['library',         { amenity: 'library' }],
  ['bakery',          { shop: 'bakery,pastry' }],
  ['bookshop',        { shop: 'books' }],
  ['record_shop',     { shop: 'music' }],
  ['florist',         { shop: 'florist' }],
  ['gift_shop',       { shop: 'gift,souvenir' }],
  ['deli',            { shop: 'deli,cheese,chocolate' }],
  ['tea_house',       { shop: 'tea' }],
  ['tea_house',       { amenity: 'cafe', cuisine: 'tea,teahouse,bubble_tea' }],
  ['ice_cream',       { amenity: 'ice_cream' }],
  ['ice_cream',       { shop: 'ice_cream' }],
  ['ice_cream',       { amenity: 'cafe', cuisine: 'ice_cream' }],
  ['cafe',            { amenity: 'cafe' }],
  ['market',          { amenity: 'marketplace' }],
  ['gallery',         { tourism: 'gallery' }],
  ['gallery',         { shop: 'art' }],
  ['church',          { amenity: 'place_of_worship', religion: 'christian' }],
  ['church',          { amenity: 'place_of_worship', building: 'church,chapel,cathedral' }],
  ['playground_park', { leisure: 'playground' },                            'A playground'],
  ['park',            { leisure: 'park' },                                  'A park'],
  // Unnamed gardens and piers are mostly flower beds and private jetties.
  ['garden',          { leisure: 'garden', access: PUBLIC },                'A garden'],
  ['garden',          { leisure: 'garden' }],
  ['pier',            { man_made: 'pier', access: PUBLIC },                 'A pier'],
  ['pier',            { man_made: 'pier' }],
  ['plaza',           { place: 'square' }],
  ['viewpoint',       { tourism: 'viewpoint' },                             'A viewpoint'],
  ['waterfront',      { natural: 'beach' }],
  ['waterfront',      { leisure: 'marina,bathing_place' }],
  ['waterfront',      { man_made: 'quay' }],
  ['waterfront',      { water: 'lake,pond' }],
  ['waterfront',      { waterway: 'waterfall' }],
  ['landmark',        { amenity: 'fountain' },                              'A fountain'],
  ['landmark',        { tourism: 'artwork', artwork_type: 'mural' },        'A mural'],
  ['landmark',        { tourism: 'artwork', artwork_type: 'graffiti' },     'Street art'],
  ['landmark',        { tourism: 'artwork', artwork_type: 'statue,bust' },  'A statue'],
  ['landmark',        { tourism: 'artwork', artwork_type: 'sculpture' },    'A sculpture'],
  ['landmark',        { tourism: 'artwork' },                               'An artwork'],
  ['landmark',        { historic: 'monument,memorial,castle,fort,ruins,city_gate,tower' }],
  ['landmark',        { man_made: 'lighthouse,windmill,obelisk' }],
  // A mosque, temple or shrine is not a church. With no building it is a prayer room.
  ['landmark',        { amenity: 'place_of_worship', building: '*' }],
  ['landmark',        { amenity: 'place_of_worship', wikidata: '*' }],
  // Anything can call itself an attraction; a Wikidata entry shows that others agree.
  ['landmark',        { tourism: 'attraction', wikidata: '*' }],
];

const ROWS = KIND_TABLE.map(([kind, pattern, plainName]) => ({
  kind,
  plainName,
  matches: matcher(pattern),
}));
const mayMatch = matcher(
  ...[...new Set(KIND_TABLE.map(([, pattern]) => Object.keys(pattern)[0]))].map((key) => ({
    [String(key)]: '*',
  })),
);

export const kindOf = (tags: Tags): { kind: KindCode; plainName?: string } | undefined =>
  mayMatch(tags) ? ROWS.find(({ matches }) => matches(tags)) : undefined;

/** Tags that make a place of this kind. */
export function exampleTags(kind: KindCode): Tags {
  const [, pattern] = KIND_TABLE.find(([rowKind]) => rowKind === kind)!;
  return Object.fromEntries(
    Object.entries(pattern).map(([key, list]) => [key, list.split(',')[0]]),
  );
}
