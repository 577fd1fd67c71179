import { spawn } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { OperatorError } from '../../errors';
import { type Feature, type Geometry, osmPlaceId, TAG_KEYS, type Tags } from '../feature';
import type { ImportRun } from '../findPlaces';
import { CLOSED_GROUNDS, ENTRANCES, PRIVATE, SCHOOLS, WAYS } from '../rules/access';
import { KIND_TABLE } from '../rules/kindTable';
import { osmiumFilter } from '../rules/tagPattern';
import { lineBatches } from './lines';

const NOT_INSTALLED =
  'reading an OpenStreetMap extract needs osmium-tool. Install it with ' +
  '`sudo apt install osmium-tool` or `brew install osmium-tool`.';

const PATTERNS = [KIND_TABLE.map(([, tags]) => tags), SCHOOLS, CLOSED_GROUNDS, WAYS, ENTRANCES];
// `a/` is areas only: private land matters, private driveways do not.
const FILTERS = [...new Set(PATTERNS.flat().map(osmiumFilter)), `a/${osmiumFilter(PRIVATE)}`];

interface ExportedFeature {
  geometry: Geometry;
  properties: Tags & { '@type': string; '@id': number };
}

/** Runs osmium and yields its output. Throws what it complained of, if it fails. */
async function* osmium(args: string[]): AsyncGenerator<Uint8Array> {
  const child = spawn('osmium', args, { stdio: ['ignore', 'pipe', 'pipe'] });
  const stop = () => child.kill();
  process.once('exit', stop);
  const complaint = text(child.stderr);
  const failure = new Promise<string | undefined>((resolve) => {
    child.on('error', (error: NodeJS.ErrnoException) =>
      resolve(error.code === 'ENOENT' ? NOT_INSTALLED : error.message),
    );
    child.on('close', async (code, signal) => {
      const cause = (await complaint).trim() || `it was stopped by ${signal}`;
      resolve(code === 0 ? undefined : `osmium could not read it: ${cause}`);
    });
  });
  try {
    yield* child.stdout;
    const message = await failure;
    if (message) throw new OperatorError(message);
  } finally {
    process.off('exit', stop);
    stop();
  }
}

/** The two osmium commands that turn an extract into GeoJSON lines of only what we read. */
export async function prepareOsmium(path: string, scratchDir: string) {
  const filtered = join(scratchDir, 'filtered.osm.pbf');
  const config = join(scratchDir, 'export.json');
  await writeFile(
    config,
    JSON.stringify({ attributes: { type: true, id: true }, include_tags: TAG_KEYS }),
  );
  return {
    filterArgs: [
      'tags-filter',
      path,
      ...FILTERS,
      '-t',
      '-f',
      'pbf,add_metadata=false',
      '-o',
      filtered,
    ],
    exportArgs: [
      'export',
      filtered,
      '-c',
      config,
      '-f',
      'geojsonseq',
      '-x',
      'print_record_separator=false',
    ],
  };
}

export async function* readWithOsmium(path: string, run: ImportRun): AsyncGenerator<Feature[]> {
  const { filterArgs, exportArgs } = await prepareOsmium(path, run.scratchDir);
  run.showProgress('Picking out places, paths and schools');
  await text(osmium(filterArgs));
  for await (const lines of lineBatches(osmium(exportArgs))) {
    yield lines.map((line) => {
      const { geometry, properties: tags } = JSON.parse(line) as ExportedFeature;
      return { placeId: osmPlaceId(tags['@type'], tags['@id']), tags, geometry };
    });
  }
}
