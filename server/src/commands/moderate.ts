import { OperatorError } from '../errors';
import type { Stores } from '../storage/stores';

/** Strangers wrote this text, and control characters in it would drive the operator's terminal. */
const printable = (text: string): string => text.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ');

export function listReported({ notes, places }: Stores): void {
  const reported = notes.reported();
  if (reported.length === 0) console.log('No notes are reported.');
  for (const { id, text, createdAt, placeId, reports } of reported) {
    const place = places.find(placeId)?.name ?? placeId;
    console.log(printable(`${id}  reports: ${reports}  ${createdAt}  ${place}`));
    console.log(`  ${printable(text)}`);
  }
}

export function settleNotes({ notes }: Stores, verdict: 'remove' | 'keep', ids: string[]): void {
  const unknown: string[] = [];
  for (const id of ids) {
    if (notes[verdict](id)) console.log(`${verdict === 'remove' ? 'Removed' : 'Kept'} ${id}`);
    else unknown.push(id);
  }
  if (unknown.length > 0) throw new OperatorError(`No note has the id ${unknown.join(' or ')}.`);
}
