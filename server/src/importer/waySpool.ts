import { appendFileSync } from 'node:fs';
import { open } from 'node:fs/promises';

import type { Position } from './feature';

const BLOCK_NUMBERS = 2 ** 18;

/**
 * Walkable ways, parked on disk until every place is known. A country has too many to hold.
 * The file is fixed-size blocks of runs: a count of numbers, then lon, lat, lon, lat…
 */
export class WaySpool {
  private readonly block = new Float64Array(BLOCK_NUMBERS);
  private used = 0;
  private blocksOnDisk = 0;

  constructor(private readonly path: string) {}

  add(line: Position[]): void {
    // A run must fit in a block, so a longer line goes in as two that meet.
    if (line.length * 2 >= BLOCK_NUMBERS) {
      const middle = line.length >> 1;
      this.add(line.slice(0, middle + 1));
      this.add(line.slice(middle));
      return;
    }
    if (this.used + line.length * 2 >= BLOCK_NUMBERS) this.flush();
    this.block[this.used++] = line.length * 2;
    for (const position of line) {
      this.block[this.used++] = position[0];
      this.block[this.used++] = position[1];
    }
  }

  /** Hands back every line as lon, lat, lon, lat…, valid only during the call. */
  async forEach(visit: (line: Float64Array) => void, onProgress: (share: number) => void) {
    this.flush();
    const file = await open(this.path);
    try {
      for (let done = 1; done <= this.blocksOnDisk; done++) {
        await file.read(this.block, 0, this.block.byteLength);
        for (let at = 0, length; (length = this.block[at++]); at += length) {
          visit(this.block.subarray(at, at + length));
        }
        onProgress(done / this.blocksOnDisk);
      }
    } finally {
      await file.close();
    }
  }

  private flush(): void {
    appendFileSync(this.path, new Uint8Array(this.block.fill(0, this.used).buffer));
    this.blocksOnDisk++;
    this.used = 0;
  }
}
