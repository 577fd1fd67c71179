import { setTimeout as sleep } from 'node:timers/promises';

import { clientFor } from './client';
import { startServerProcess } from './command';

const PLACE_ID = 'osm-n1';
const WRITERS = 8;

/** Kills a server again and again while notes pour in, then asks a new one what it kept. */
export async function killMidWrite(dataDir: string, kills: number) {
  const acknowledged: string[] = [];
  for (let kill = 0; kill < kills; kill++) {
    const server = await startServerProcess(dataDir);
    const { postNote } = clientFor(server.url);
    const post = async () => {
      const { status, body } = await postNote(PLACE_ID);
      if (status === 201) acknowledged.push(body.id);
    };
    const postUntilKilled = async () => {
      for (;;) await post();
    };
    await post();
    const writers = Promise.allSettled(Array.from({ length: WRITERS }, postUntilKilled));
    await sleep(20 + Math.random() * 80);
    await server.stop('SIGKILL');
    await writers;
  }

  const server = await startServerProcess(dataDir);
  const kept = new Set((await clientFor(server.url).allNotes(PLACE_ID)).map(({ id }) => id));
  await server.stop();
  return { acknowledged, lost: acknowledged.filter((id) => !kept.has(id)) };
}
