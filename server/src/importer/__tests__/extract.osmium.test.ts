import { execFileSync } from 'node:child_process';
import { statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { IN_MEMORY } from '../../storage/database';
import { openStores } from '../../storage/stores';
import { testFolders } from '../../testing/folders';
import { at, ORIGIN } from '../../testing/maps';
import { importRegion } from '../importRegion';
import { mapSourceAt } from '../sources/mapSource';

const node = (id, eastM, northM, tags = '') =>
  `n${id} T${tags} x${at(eastM, northM).lon.toFixed(7)} y${at(eastM, northM).lat.toFixed(7)}`;
/** Four nodes around a square of 60 m by the street. */
const corners = (id, eastM) =>
  [
    [0, 5],
    [60, 5],
    [60, 65],
    [0, 65],
  ].map(([east, north], i) => node(id + i, eastM + east, north));

// In osmium's one-object-a-line format.
const TOWN = [
  node(1, -100, 0),
  node(2, 900, 0),
  node(3, 0, 10, 'amenity=cafe,name=Кофейня'),
  node(4, 130, 10, 'amenity=library,name=InSchool'),
  node(5, 410, 25, 'amenity=cafe,name=InCrossedSchool'),
  node(6, 530, 10, 'amenity=fountain'),
  node(7, 700, 10, 'disused:shop=bakery,name=Crumbs'),
  ...[100, 200, 300, 400, 500].flatMap((eastM) => corners(eastM, eastM)),
  'w1 Thighway=residential Nn1,n2',
  'w2 T Nn100,n101,n102',
  'w3 T Nn102,n103,n100',
  'w4 Tleisure=park,name=Green Nn200,n201,n202,n203,n200',
  'w5 T Nn300,n301,n302,n303,n300',
  'w6 Tamenity=school Nn400,n402,n401,n403,n400',
  'w7 Tlanduse=residential,access=private Nn500,n501,n502,n503,n500',
  'r1 Ttype=multipolygon,amenity=school Mw2@outer,w3@outer',
  'r2 Ttype=multipolygon,tourism=museum,name=Hall Mw5@outer',
].join('\n');

const folders = testFolders();
afterAll(folders.removeAll);

function extract(fileName) {
  const path = join(folders.folder(), fileName);
  execFileSync('osmium', ['cat', '-F', 'opl', '-o', path], { input: TOWN });
  return path;
}

let places;
beforeEach(() => ({ places } = openStores(IN_MEMORY)));
const stored = () =>
  places
    .within(ORIGIN, 1000)
    .map(({ placeId, name }) => `${placeId} ${name}`)
    .sort();

test.each(['town.osm.pbf', 'town.osm', 'town.osm.bz2'])('imports %s', async (fileName) => {
  const { dropped } = await importRegion(places, mapSourceAt(extract(fileName)));
  expect(stored()).toEqual(['osm-n3 Кофейня', 'osm-r2 Hall', 'osm-w4 Green']);
  expect(dropped).toMatchObject({ 'at a school': 2, private: 1, 'mapped twice': 0 });
});

test('a cut-off or foreign file gives the complaint of osmium and changes nothing', async () => {
  const path = extract('town.osm.pbf');
  await importRegion(places, mapSourceAt(path));
  truncateSync(path, statSync(path).size - 20);
  for (const bad of [
    path,
    folders.file('town.osm.pbf', '<html>'),
    folders.file('town.zip', 'PK'),
  ]) {
    await expect(importRegion(places, mapSourceAt(bad))).rejects.toThrow(
      /osmium could not read it: \w/,
    );
  }
  expect(stored()).toHaveLength(3);
});
