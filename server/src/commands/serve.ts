import { APP_NAME, SECOND_MS } from '@thataway/contract';
import type { FastifyInstance } from 'fastify';

import { messageOf, OperatorError } from '../errors';
import { buildApp } from '../http/app';
import { hasWebBuild } from '../http/webApp';
import { importRegion } from '../importer/importRegion';
import { PRACTICE_TOWN } from '../importer/sources/practiceTown';
import type { Settings } from '../settings';
import { openStores } from '../storage/stores';
import { importMaps } from './importMaps';

const STOP_GRACE_MS = 5 * SECOND_MS;
const EXAMPLE_EXTRACT = 'https://download.geofabrik.de/europe/monaco-latest.osm.pbf';

export async function serve(settings: Settings, filesOrUrls: string[]): Promise<void> {
  const stores = openStores(settings.dataDir);
  await importMaps(stores.places, filesOrUrls);
  if (stores.places.regions().length === 0) await importRegion(stores.places, PRACTICE_TOWN);

  const app = buildApp(stores, settings);
  const { host, port } = settings;
  const address = await app.listen({ host, port }).catch((error: unknown) => {
    throw new OperatorError(`Cannot listen: ${messageOf(error)}. Set another PORT or HOST.`);
  });
  stopOnSignal(app);

  const realRegions = stores.places.regions().filter(({ practice }) => !practice);
  console.log(`${APP_NAME} is at ${address}`);
  console.log(
    realRegions.length > 0
      ? `Regions: ${realRegions.map(({ name }) => name).join(', ')}`
      : `Only a made-up practice town is loaded. To add a real city, even while this runs:\n  ${importCommand()} ${EXAMPLE_EXTRACT}`,
  );
  if (!hasWebBuild(settings.webDir)) {
    console.log(`Serving the API only: there is no web build in ${settings.webDir}`);
  }
}

const importCommand = (): string =>
  process.env.npm_package_name === 'thataway' ? 'npm run import --' : 'thataway import';

/** Finishes the requests in flight, cuts off any that dawdle, then closes the databases. */
function stopOnSignal(app: FastifyInstance): void {
  let isStopping = false;
  const stop = () => {
    // Ctrl-C arrives twice under npm: from the terminal, and passed on.
    if (isStopping) return;
    isStopping = true;
    console.log('Stopping.');
    setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS).unref();
    void app.close();
  };
  process.on('SIGTERM', stop).on('SIGINT', stop);
}
