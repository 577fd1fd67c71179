import { type Candidate, distanceM, type Point, type Region } from '@thataway/contract';
import type { Database } from 'better-sqlite3';

import { type Box, splitAtAntimeridian, widen } from './box';

export interface Place extends Pick<Candidate, 'placeId' | 'name' | 'kind' | 'lat' | 'lon'> {
  /** In OpenStreetMap's `opening_hours` syntax. Null, like the zone, when unknown. */
  openingHours: string | null;
  timeZone: string | null;
}

const COLUMNS = `place_id AS placeId, name, kind, lat, lon,
  opening_hours AS openingHours, time_zone AS timeZone`;

export type PlaceStore = ReturnType<typeof createPlaceStore>;

export function createPlaceStore(db: Database) {
  const inBox = db.prepare<Box, Place>(`
    SELECT ${COLUMNS} FROM place_index CROSS JOIN places USING (id)
    WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?`);
  const byPlaceId = db.prepare<[string], Place>(`SELECT ${COLUMNS} FROM places WHERE place_id = ?`);
  const allRegions = db.prepare<[], Point & { name: string; practice: number }>(
    'SELECT name, practice, start_lat AS lat, start_lon AS lon FROM regions ORDER BY practice, id',
  );
  const saveRegion = db
    .prepare<[string, number, number, number], number>(
      `INSERT INTO regions (name, practice, start_lat, start_lon) VALUES (?, ?, ?, ?)
       ON CONFLICT (name) DO UPDATE SET start_lat = excluded.start_lat, start_lon = excluded.start_lon
       RETURNING id`,
    )
    .pluck();
  const dropRegionPlaces = db.prepare('DELETE FROM places WHERE region_id = ?');
  const dropPlace = db.prepare('DELETE FROM places WHERE place_id = ?');
  const addPlace = db.prepare(`
    INSERT INTO places (region_id, place_id, name, kind, lat, lon, opening_hours, time_zone)
    VALUES (?, :placeId, :name, :kind, :lat, :lon, :openingHours, :timeZone)`);

  const replaceRegion = db.transaction(({ name, practice, start }: Region, places: Place[]) => {
    const regionId = saveRegion.get(name, Number(practice), start.lat, start.lon);
    dropRegionPlaces.run(regionId);
    for (const place of places) {
      // Where regions overlap, the latest import of a place wins.
      dropPlace.run(place.placeId);
      addPlace.run(regionId, place);
    }
  });

  return {
    within: (centre: Point, radiusM: number): Place[] =>
      splitAtAntimeridian(widen([centre.lon, centre.lat, centre.lon, centre.lat], radiusM))
        .flatMap((box) => inBox.all(...box))
        .filter((place) => distanceM(centre, place) <= radiusM),

    find: (placeId: string): Place | undefined => byPlaceId.get(placeId),

    regions: (): Region[] =>
      allRegions
        .all()
        .map(({ name, practice, ...start }) => ({ name, practice: practice === 1, start })),

    /** All or nothing. A running server sees the old places until it sees all the new ones. */
    replaceRegion(region: Region, places: Place[]): void {
      replaceRegion.immediate(region, places);
      db.pragma('wal_checkpoint(TRUNCATE)');
    },
  };
}
