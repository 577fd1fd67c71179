import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { z } from 'zod';

import { messageOf, OperatorError } from '../../errors';
import type { Feature } from '../feature';
import { fromGeoJson } from './geoJsonFeature';
import { lineBatches } from './lines';

/** A collection is parsed whole, which takes about ten times its size in memory. */
export const COLLECTION_LIMIT_MB = 150;
const RECORD_SEPARATOR = '\x1e';

const collectionSchema = z.object({ features: z.array(z.unknown()) });

/** Refuses another encoding, which would otherwise garble every accented name in silence. */
const strictUtf8 = () => new TextDecoder('utf-8', { fatal: true });

function parseJson(json: string, subject: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new OperatorError(`${subject} is not valid JSON: ${messageOf(error)}`);
  }
}

export function readCollection(json: unknown): Feature[] {
  const { data } = collectionSchema.safeParse(json);
  if (!data)
    throw new OperatorError('it is not a GeoJSON FeatureCollection: it has no "features".');
  return data.features.flatMap((feature, index) => fromGeoJson(feature, index + 1));
}

export async function* readCollectionFile(path: string): AsyncGenerator<Feature[]> {
  if ((await stat(path)).size > COLLECTION_LIMIT_MB * 1e6) {
    throw new OperatorError(
      `a GeoJSON collection can be ${COLLECTION_LIMIT_MB} MB at most. ` +
        'Use an .osm.pbf extract, or a .geojsonseq file with one feature a line.',
    );
  }
  yield readCollection(parseJson(strictUtf8().decode(await readFile(path)), 'it'));
}

/** One feature a line, of any size. */
export async function* readSequenceFile(path: string): AsyncGenerator<Feature[]> {
  let ordinal = 0;
  for await (const lines of lineBatches(createReadStream(path), strictUtf8())) {
    yield lines.flatMap((line) => {
      const json = parseJson(line.replace(RECORD_SEPARATOR, ''), `feature ${++ordinal}`);
      return fromGeoJson(json, ordinal);
    });
  }
}
