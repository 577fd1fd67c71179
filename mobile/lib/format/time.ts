import { MINUTE_MS, SECOND_MS } from '@thataway/contract';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const twoDigits = (part: number) => String(part).padStart(2, '0');

/** A running clock: "4:07", "1:04:07". Never negative, even when the phone's clock is set back. */
export function formatElapsed(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / SECOND_MS));
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}`;
}

/** A finished span: "40 s", "14 min", "1 h 5 min". */
export function formatDuration(ms: number): string {
  if (ms < MINUTE_MS) return `${Math.max(0, Math.floor(ms / SECOND_MS))} s`;
  const minutes = Math.round(ms / MINUTE_MS);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export const formatDate = (iso: string): string => format(iso, 'd MMM yyyy');

/** A server's clock can run ahead of the phone's, so nothing is ever "in 2 minutes". */
export const formatAgo = (iso: string, nowMs: number): string =>
  nowMs - Date.parse(iso) < MINUTE_MS
    ? 'Just now'
    : formatDistanceStrict(iso, nowMs, { addSuffix: true, roundingMethod: 'floor' });
