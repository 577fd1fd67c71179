// Packs the project, installs it in an empty folder, and uses the command as an operator would.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { allowScripts, name, version } from '../package.json';
import { ROOT } from './paths';
import { scratchFolder } from './scratch';

const GIVE_UP_MS = 60_000;

const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: 'inherit' });

function install(folder: string): string {
  npm(ROOT, 'pack', '--pack-destination', folder);
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ allowScripts }));
  npm(folder, 'install', '--no-audit', '--no-fund', `./${name}-${version}.tgz`);
  assert(!existsSync(join(folder, 'node_modules/expo')), 'The package brought Expo along.');
  return join(folder, 'node_modules/.bin/thataway');
}

async function printedAddress(output: Readable): Promise<string> {
  for await (const line of createInterface(output)) {
    const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
    if (address) return address[0];
  }
  throw new Error('The server ended without printing its address.');
}

async function checkServing(address: string): Promise<void> {
  async function get(path: string): Promise<string> {
    const response = await fetch(address + path);
    assert.equal(response.status, 200, `GET ${path} answered ${response.status}.`);
    return response.text();
  }

  await get('/health');
  assert.match(await get('/regions'), /"practice":true/);

  const script = /<script src="([^"]+)"/.exec(await get('/'))?.[1];
  assert(script, 'The page loads no script.');
  // Fonts sit in folders named node_modules, which npm is keen to leave out of a package.
  const assets = (await get(script)).match(/(?<=")\/assets\/[^"]+\.\w+(?=")/g) ?? [];
  assert(assets.length > 0, 'The app names no fonts or pictures.');
  await Promise.all(assets.map(get));
}

async function checkPackage(): Promise<void> {
  const folder = scratchFolder();
  const thataway = install(folder);
  assert.match(execFileSync(thataway, ['--help'], { encoding: 'utf8' }), /import[^]*backup/);

  const server = spawn(thataway, {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: GIVE_UP_MS,
    killSignal: 'SIGKILL',
  });
  const exit = once(server, 'exit');
  try {
    await checkServing(await printedAddress(server.stdout));
  } finally {
    server.kill('SIGTERM');
  }
  assert.deepEqual(await exit, [0, null], 'The server did not stop cleanly on SIGTERM.');
  console.log('The installed package serves the app and the API, and stops cleanly.');
}

void checkPackage();
