import { compassDeg, signedDeg } from '@thataway/contract';

const RELATIVE = [
  'straight ahead',
  'ahead to your right',
  'to your right',
  'behind you to your right',
  'behind you',
  'behind you to your left',
  'to your left',
  'ahead to your left',
];
const POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
].map((point) => `to the ${point}`);

const SECTOR_DEG = 45;
/** So that a screen reader does not chatter while the arrow wavers between two sectors. */
const STICKY_DEG = 10;

/** The arrow in words: from where the walker faces, or by the compass when that is unknown. */
export function directionWords(arrowDeg: number, hasHeading: boolean, said: string): string {
  const words = hasHeading ? RELATIVE : POINTS;
  const saidSector = words.indexOf(said);
  const offDeg = Math.abs(signedDeg(arrowDeg - saidSector * SECTOR_DEG));
  if (saidSector >= 0 && offDeg <= SECTOR_DEG / 2 + STICKY_DEG) return said;
  return words[Math.round(compassDeg(arrowDeg) / SECTOR_DEG) % words.length] ?? said;
}
