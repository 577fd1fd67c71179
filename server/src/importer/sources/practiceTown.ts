import { type KindCode, KINDS, type Point, pointAt } from '@thataway/contract';

import type { MapSource } from '../importRegion';
import { exampleTags } from '../rules/kindTable';
import { readCollection } from './geoJson';

/** Mid-Atlantic, over a thousand kilometres from land, so no real phone is ever sent here. */
const CENTRE: Point = { lat: 30, lon: -40 };
const NEAREST_M = 100;
const FURTHEST_M = 7500;
const GOLDEN_ANGLE_DEG = 137.508;
const LANE_M = 60;
/** Far above any real OpenStreetMap id. */
const FIRST_ID = 9e14;

const FIRST_WORDS = 'Amber Copper Crooked Hidden Little Misty Old Sleepy'.split(' ');
const SECOND_WORDS = 'Anchor Compass Heron Lantern Otter Puffin Thimble Willow'.split(' ');
// prettier-ignore
const LAST_WORD: Record<KindCode, string> = {
  park: 'Park', cafe: 'Café', bakery: 'Bakery', library: 'Library', museum: 'Museum',
  bookshop: 'Books', gift_shop: 'Gifts', market: 'Market', garden: 'Garden', pier: 'Pier',
  viewpoint: 'Lookout', plaza: 'Square', landmark: 'Fountain', gallery: 'Gallery',
  church: 'Chapel', tea_house: 'Tea Room', ice_cream: 'Gelato', deli: 'Deli', florist: 'Flowers',
  record_shop: 'Records', playground_park: 'Playground', waterfront: 'Beach',
};

const NAMES = FIRST_WORDS.flatMap((first) => SECOND_WORDS.map((second) => `${first} ${second}`));
const PLACE_COUNT = NAMES.length * KINDS.length;

const position = ({ lat, lon }: Point) => [lon, lat];

/** Places on a spiral that widens evenly, so that every trip's band holds about as many. */
function placeWithLane(index: number) {
  const kind = KINDS[index % KINDS.length]!;
  const turn = Math.floor(index / KINDS.length);
  // Each kind starts further down the list, or neighbours would all share their first words.
  const name = `${NAMES[(turn + 11 * (index % KINDS.length)) % NAMES.length]} ${LAST_WORD[kind]}`;
  const outwardDeg = index * GOLDEN_ANGLE_DEG;
  const spot = pointAt(
    CENTRE,
    outwardDeg,
    NEAREST_M * (FURTHEST_M / NEAREST_M) ** (index / PLACE_COUNT),
  );
  return [
    {
      id: `node/${FIRST_ID + index}`,
      properties: { ...exampleTags(kind), name },
      geometry: { type: 'Point', coordinates: position(spot) },
    },
    {
      id: `way/${FIRST_ID + index}`,
      properties: { highway: 'footway' },
      geometry: {
        type: 'LineString',
        coordinates: [spot, pointAt(spot, outwardDeg, LANE_M)].map(position),
      },
    },
  ];
}

/** A made-up town, generated as GeoJSON, for trying the app before any real map is imported. */
export const PRACTICE_TOWN: MapSource = {
  name: 'Practice town (made up)',
  practice: true,
  *read() {
    const features = Array.from({ length: PLACE_COUNT }, (_, index) => placeWithLane(index)).flat();
    yield readCollection({ type: 'FeatureCollection', features });
  },
};
