import { APP_NAME } from '@thataway/contract';
import { Command } from 'commander';
import { fileURLToPath } from 'node:url';

import { backUp } from './commands/backup';
import { importMaps } from './commands/importMaps';
import { listReported, settleNotes } from './commands/moderate';
import { OperatorError } from './errors';
import { readSettings, SETTINGS_HELP } from './settings';
import { openStores, requireData, type Stores } from './storage/stores';

const PACKAGED_WEB_DIR = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

const settings = () => readSettings(process.env, PACKAGED_WEB_DIR);
const existingDataDir = () => requireData(settings().dataDir);

async function withStores(dataDir: string, work: (stores: Stores) => unknown): Promise<void> {
  const stores = openStores(dataDir);
  try {
    await work(stores);
  } finally {
    stores.close();
  }
}

const program = new Command('thataway')
  .description(`${APP_NAME}'s server. With no command, it serves.`)
  .addHelpText('after', SETTINGS_HELP);

program
  .command('serve')
  .description('serve the web app and the API')
  .argument('[file-or-url...]', 'maps to import first')
  .action(async (maps: string[]) => {
    // Loaded here, so that the other commands start without the HTTP stack.
    const { serve } = await import('./commands/serve');
    await serve(settings(), maps);
  });

program
  .command('import')
  .description('add or refresh regions, also while serving')
  .argument('<file-or-url...>', 'OpenStreetMap extracts, or GeoJSON with OpenStreetMap tags')
  .option('--name <region>', "the region's name (default: from the file's name)")
  .action((maps: string[], { name }: { name?: string }) =>
    withStores(settings().dataDir, ({ places }) => importMaps(places, maps, name)),
  );

const notes = program.command('notes').description('list, remove or keep reported notes');
notes
  .command('list', { isDefault: true })
  .description('list reported notes, the most reported first')
  .action(() => withStores(existingDataDir(), listReported));
notes
  .command('remove <id...>')
  .description('erase notes for everyone')
  .action((ids: string[]) =>
    withStores(existingDataDir(), (stores) => settleNotes(stores, 'remove', ids)),
  );
notes
  .command('keep <id...>')
  .description('clear the reports on notes')
  .action((ids: string[]) =>
    withStores(existingDataDir(), (stores) => settleNotes(stores, 'keep', ids)),
  );

program
  .command('backup')
  .description('copy all data, also while serving')
  .argument('<folder>', 'a new or empty folder')
  .action((folder: string) => backUp(existingDataDir(), folder));

const args = process.argv.slice(2);
program.parseAsync(args.length > 0 ? args : ['serve'], { from: 'user' }).catch((error: Error) => {
  // Errors with a code come from the disk or from SQLite, and their message says it all.
  console.error(error instanceof OperatorError || 'code' in error ? error.message : error);
  process.exit(1);
});
