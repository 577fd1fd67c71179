import { SECOND_MS } from '@thataway/contract';

import {
  practiceFix,
  practiceOr,
  usePracticeWalk,
  watchPracticeFixes,
} from '@/lib/practice/practiceWalk.web';

import { type FixListener, type RawFix, toRawFix } from './fix';

const FRESH: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };
const ASK_AGAIN_MS = 1.5 * SECOND_MS;

/**
 * A browser reports only changes, so a standing walker hears nothing. A new watch must answer with
 * the current position, so after each quiet spell the watch is replaced. While no answer has come
 * it is left alone, since replacing it would interrupt the search.
 */
function watchBrowserFixes(listener: FixListener): () => void {
  const { geolocation } = navigator;
  if (!geolocation) return () => {};
  let timer: ReturnType<typeof setTimeout> | undefined;
  let watchId = watch();

  function watch(): number {
    return geolocation.watchPosition(hear, askAgainSoon, FRESH);
  }

  function hear({ coords }: GeolocationPosition): void {
    askAgainSoon();
    // An unchanged position keeps its first timestamp, though the browser vouches for it now.
    listener([toRawFix({ coords, timestamp: Date.now() })]);
  }

  function askAgainSoon(error?: GeolocationPositionError): void {
    clearTimeout(timer);
    if (error && error.code === error.PERMISSION_DENIED) return;
    timer = setTimeout(() => {
      geolocation.clearWatch(watchId);
      watchId = watch();
    }, ASK_AGAIN_MS);
  }

  return () => {
    clearTimeout(timer);
    geolocation.clearWatch(watchId);
  };
}

export const cachedFix = async (): Promise<RawFix | null> =>
  usePracticeWalk.getState().active ? practiceFix() : null;

export const watchFixes = practiceOr(watchPracticeFixes, watchBrowserFixes);

// A page gets no positions in a pocket. The trip keeps the screen awake instead.
export async function startPocketUpdates(): Promise<void> {}
export async function stopPocketUpdates(): Promise<void> {}
