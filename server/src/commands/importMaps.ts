import { constants } from 'node:os';

import { messageOf, OperatorError } from '../errors';
import { importRegion } from '../importer/importRegion';
import { mapSourceAt } from '../importer/sources/mapSource';
import { formatCounts } from '../importer/summary';
import type { PlaceStore } from '../places/placeStore';
import { createProgressLine } from './progressLine';

const INTERRUPTS = ['SIGINT', 'SIGTERM'] as const;

// Exiting, rather than dying of the signal, stops osmium and removes the scratch files.
const exitOnSignal = (signal: NodeJS.Signals) => process.exit(128 + constants.signals[signal]);

export async function importMaps(store: PlaceStore, filesOrUrls: string[], name?: string) {
  const sources = filesOrUrls.map((fileOrUrl) => ({ fileOrUrl, ...mapSourceAt(fileOrUrl, name) }));
  if (new Set(sources.map((source) => source.name)).size < sources.length) {
    throw new OperatorError(
      'Two of these maps have the same region name, so one would replace the other. ' +
        'Import them one at a time, each with its own --name.',
    );
  }

  for (const signal of INTERRUPTS) process.on(signal, exitOnSignal);
  for (const source of sources) {
    const progress = createProgressLine(source.name);
    const verb = store.regions().some((region) => region.name === source.name)
      ? 'Refreshed'
      : 'Added';
    const { kept, dropped } = await importRegion(store, source, progress.show)
      .catch((error: unknown) => {
        const cause = messageOf(error);
        throw new OperatorError(`Cannot import ${source.fileOrUrl}: ${cause}\nIt changed nothing.`);
      })
      .finally(progress.clear);
    console.log(`${verb} the region "${source.name}".`);
    console.log(formatCounts('Kept', kept));
    console.log(formatCounts('Dropped', dropped));
  }
  for (const signal of INTERRUPTS) process.off(signal, exitOnSignal);
}
