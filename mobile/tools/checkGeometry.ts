/// <reference types="node" />
// Holds the contract's distance and bearing to the sphere columns of a CSV of known answers.
import { readFileSync } from 'node:fs';

import { bearingDeg, distanceM, signedDeg } from '@thataway/contract';

const LIMIT_M = 0.01;
const LIMIT_DEG = 0.01;

const [file] = process.argv.slice(2);
if (!file) {
  console.error('Usage: tsx mobile/tools/checkGeometry.ts CSV');
  process.exit(2);
}

const [header = [], ...rows] = readFileSync(file, 'utf8')
  .trim()
  .split(/\r?\n/)
  .map((line) => line.split(','));

let worstM = 0;
let worstDeg = 0;
for (const row of rows) {
  // A missing column gives NaN, which carries through to fail the check.
  const cell = (name: string) => parseFloat(row[header.indexOf(name)] ?? '');
  const from = { lat: cell('lat1'), lon: cell('lon1') };
  const to = { lat: cell('lat2'), lon: cell('lon2') };
  const offDeg = signedDeg(bearingDeg(from, to) - cell('sphere_bearing_deg'));
  worstM = Math.max(worstM, Math.abs(distanceM(from, to) - cell('sphere6371008.8_m')));
  worstDeg = Math.max(worstDeg, Math.abs(offDeg));
}

const holds = rows.length > 0 && worstM <= LIMIT_M && worstDeg <= LIMIT_DEG;
console.log(
  `${holds ? 'ok' : 'SHORT'}: ${rows.length} pairs, worst distance ${worstM.toExponential(1)} m ` +
    `(limit ${LIMIT_M}), worst bearing ${worstDeg.toExponential(1)}° (limit ${LIMIT_DEG})`,
);
process.exitCode = holds ? 0 : 1;
