import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { OperatorError } from '../errors';
import type { PlaceStore, RegionLabel } from '../places/placeStore';
import type { FeatureBatches } from './feature';
import { findPlaces, type ImportRun } from './findPlaces';
import { formatCount, formatCounts, type ImportSummary } from './summary';

export interface MapSource extends RegionLabel {
  read(run: ImportRun): FeatureBatches;
}

/** Adds a region, or refreshes the one of that name. Nothing is written until all is read. */
export async function importRegion(
  store: PlaceStore,
  { name, practice, read }: MapSource,
  showProgress: ImportRun['showProgress'] = () => {},
): Promise<ImportSummary> {
  const run = { scratchDir: mkdtempSync(join(tmpdir(), 'thataway-import-')), showProgress };
  const removeScratch = () => rmSync(run.scratchDir, { recursive: true, force: true });
  process.once('exit', removeScratch);
  try {
    const { places, summary } = await findPlaces(read(run), run);
    if (places.length === 0) {
      throw new OperatorError(
        'it has no places that a walker can reach. A map needs its paths as well as its places.\n' +
          formatCounts('Dropped', summary.dropped),
      );
    }
    showProgress(`Saving ${formatCount(places.length)} places`);
    // A Ctrl-C from the last step gets its turn before anything changes.
    await nextTurn();
    store.replaceRegion({ name, practice }, places);
    return summary;
  } finally {
    process.off('exit', removeScratch);
    removeScratch();
  }
}
