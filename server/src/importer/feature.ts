/** Every tag that the importer reads. osmium passes on only these, so the types allow no others. */
// prettier-ignore
export const TAG_KEYS = [
  'abandoned', 'access', 'aeroway', 'amenity', 'area', 'artwork_type', 'building', 'cuisine',
  'disused', 'entrance', 'fee', 'foot', 'fountain', 'garden:type', 'highway', 'historic', 'indoor',
  'intermittent', 'landuse', 'leisure', 'level', 'location', 'man_made', 'memorial',
  'memorial:type', 'motorroad', 'name', 'natural', 'opening_hours', 'place', 'religion',
  'sac_scale', 'shop', 'tourism', 'tunnel', 'water', 'waterway', 'wikidata',
] as const;

export type TagKey = (typeof TAG_KEYS)[number];
export type Tags = Partial<Record<TagKey, string>>;

export type Position = [lon: number, lat: number, ...altitude: number[]];

export type Geometry =
  | { type: 'Point'; coordinates: Position }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'MultiLineString' | 'Polygon'; coordinates: Position[][] }
  | { type: 'MultiPolygon'; coordinates: Position[][][] };

/** One mapped thing, whatever file it came from. */
export interface Feature {
  placeId: string;
  tags: Tags;
  geometry: Geometry;
}

/** Features come in batches, since a promise for each would cost more than reading it. */
export type FeatureBatches = AsyncIterable<Feature[]> | Iterable<Feature[]>;

/** `osm-w123` for way 123: it survives a new import. */
export const osmPlaceId = (type: string, id: string | number): string => `osm-${type[0]}${id}`;
