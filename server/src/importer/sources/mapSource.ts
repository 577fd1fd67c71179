import { statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { unescape } from 'node:querystring';

import { OperatorError } from '../../errors';
import type { MapSource } from '../importRegion';
import { download } from './download';
import { readCollectionFile, readSequenceFile } from './geoJson';
import { readWithOsmium } from './osmium';

const ENDINGS = /(\.(osm|pbf|o5m|opl|xml|gz|bz2|(geo)?json(seq|l)?|ndjson))+$/i;
const EDITION = /[-_](latest|\d{6}|\d{8})$/i;

/** `monaco-latest.osm.pbf` and `monaco-260101.osm.pbf` are editions of one region, `monaco`. */
export const regionNameOf = (fileName: string): string =>
  fileName.replace(ENDINGS, '').replace(EDITION, '');

function readerFor(fileName: string) {
  if (/\.(geojsonseq|geojsonl|jsonl|ndjson)$/i.test(fileName)) return readSequenceFile;
  if (/\.(geo)?json$/i.test(fileName)) return readCollectionFile;
  return readWithOsmium;
}

function existingFile(path: string): string {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new OperatorError('there is no such file.');
  if (!stats.isFile()) throw new OperatorError('it is a folder, not a file.');
  return path;
}

export function mapSourceAt(fileOrUrl: string, name?: string): MapSource {
  const isUrl = /^https?:\/\//i.test(fileOrUrl) && URL.canParse(fileOrUrl);
  const fileName = basename(isUrl ? unescape(new URL(fileOrUrl).pathname) : fileOrUrl);
  return {
    name: name ?? regionNameOf(fileName),
    practice: false,
    async *read(run) {
      const path = isUrl
        ? await download(fileOrUrl, fileName, run)
        : existingFile(resolve(fileOrUrl));
      yield* readerFor(fileName)(path, run);
    },
  };
}
