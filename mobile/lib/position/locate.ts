import { type Point, SECOND_MS } from '@thataway/contract';

import { askLocationAccess, checkLocationAccess } from './access';
import { type Fix, isUsable, type RawFix } from './fix';
import { rememberFix } from './lastKnown';
import { cachedFix, watchFixes } from './receiver';

export type LocateFailure = 'denied' | 'approximate' | 'off' | 'no-fix';
export type Located = { ok: true; point: Point } | { ok: false; reason: LocateFailure };

const FRESH_MS = 10 * SECOND_MS;
const LIMIT_MS = 10 * SECOND_MS;

const isFreshAndUsable = (fix: RawFix | null): fix is RawFix & Fix =>
  fix !== null && isUsable(fix) && Date.now() - fix.t <= FRESH_MS;

/** Watches, because a first fix is often cached or vague and a one-off request never times out. */
const nextGoodFix = () =>
  new Promise<(RawFix & Fix) | null>((resolve) => {
    const timer = setTimeout(() => finish(null), LIMIT_MS);
    const stop = watchFixes((fixes) => {
      const good = fixes.find(isFreshAndUsable);
      if (good) finish(good);
    });
    function finish(fix: (RawFix & Fix) | null): void {
      clearTimeout(timer);
      stop();
      resolve(fix);
    }
  });

/** The position to draw from. Asks for permission, or for precise location, if it has to. */
export async function locate(): Promise<Located> {
  const access =
    (await checkLocationAccess()) === 'granted' ? 'granted' : await askLocationAccess();
  if (access !== 'granted') return { ok: false, reason: access === 'unasked' ? 'denied' : access };

  const cached = await cachedFix();
  const fix = isFreshAndUsable(cached) ? cached : await nextGoodFix();
  if (!fix) return { ok: false, reason: 'no-fix' };
  rememberFix(fix);
  return { ok: true, point: { lat: fix.lat, lon: fix.lon } };
}
