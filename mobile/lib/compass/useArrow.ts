import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useGuidance } from '@/lib/trip/guidance';

import { runArrow } from './arrowNow';
import { directionWords } from './direction';

export interface Arrow {
  /** The arrow's rotation on screen. */
  arrowDeg: SharedValue<number>;
  /** Where north is on screen. */
  northDeg: SharedValue<number>;
  /** False when the arrow is north-up and needs the north marker. */
  hasHeading: boolean;
  /** For a screen reader: "ahead to your left", or "to the north-west" when north-up. */
  direction: string;
}

/** Rounded to less than a pixel at the arrow's tip, so that a still arrow is not drawn again. */
const visible = (deg: number) => Math.round(deg * 10) / 10;

function onAppStateChange(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

const isOnScreen = () => AppState.currentState !== 'background';

/** Turns the arrow by frames. It renders again only when the direction's words change. */
export function useArrow(): Arrow {
  const arrowDeg = useSharedValue(useGuidance.getState().bearingDeg ?? 0);
  const northDeg = useSharedValue(0);
  const [told, setTold] = useState({ hasHeading: false, direction: '' });
  const onScreen = useSyncExternalStore(onAppStateChange, isOnScreen);
  // The compass cannot start without the location permission, so it starts again when that changes.
  const access = useGuidance((guidance) => guidance.access);

  useEffect(() => {
    if (!onScreen) return;
    let said = '';
    return runArrow((frame) => {
      arrowDeg.set(visible(frame.arrowDeg));
      northDeg.set(visible(0 - (frame.headingDeg ?? 0)));
      const hasHeading = frame.headingDeg !== null;
      const direction = directionWords(frame.arrowDeg, hasHeading, said);
      if (direction !== said) setTold({ hasHeading, direction });
      said = direction;
    });
  }, [arrowDeg, northDeg, onScreen, access]);

  return { arrowDeg, northDeg, ...told };
}
