import { SECOND_MS } from '@thataway/contract';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { pocketCueWorks } from '@/lib/cue/cue';
import { checkLocationAccess } from '@/lib/position/access';
import type { FixListener } from '@/lib/position/fix';
import { startPocketUpdates, stopPocketUpdates, watchFixes } from '@/lib/position/receiver';

import { useGuidance } from './guidance';

const WAKE_LOCK = 'thataway.trip';

interface Session {
  /** Safe to repeat: a watch dies with its permission, and a task with a reboot. */
  restart(): void;
  stop(): void;
}
let session: Session | undefined;

let lastChange: Promise<unknown> = Promise.resolve();

/**
 * Runs changes to the task and the wake lock in order, so that a slow start cannot outlive the stop
 * after it. A refusal is not fatal: the next restart tries again, and the watch works without them.
 */
function inTurn(...changes: (() => Promise<void>)[]): Promise<unknown> {
  for (const change of changes) lastChange = lastChange.then(change).catch(() => {});
  return lastChange;
}

const allowSleep = () => deactivateKeepAwake(WAKE_LOCK);

/** With no way to reach a pocket, the tap depends on the screen staying on. */
async function keepAwakeIfNeeded(): Promise<void> {
  // A browser gives a new lock each time it is asked, and only the last would be released.
  await allowSleep().catch(() => {});
  if (!(await pocketCueWorks())) await activateKeepAwakeAsync(WAKE_LOCK);
}

/** Publishes the permission's state, and starts the receiver again once it is back. */
export async function refreshAccess(): Promise<void> {
  const asker = session;
  const access = await checkLocationAccess().catch(() => undefined);
  if (!asker || asker !== session || !access || access === useGuidance.getState().access) return;
  useGuidance.setState({ access });
  if (access === 'granted') asker.restart();
}

/** Starts everything that a trip keeps running, unless it is running already. */
export function startSensors(onFixes: FixListener, onTick: () => void): void {
  if (session) return;
  let stopWatch: (() => void) | undefined;

  function restart(): void {
    stopWatch?.();
    stopWatch = watchFixes(onFixes);
    void inTurn(startPocketUpdates, keepAwakeIfNeeded);
    void refreshAccess();
  }

  const ticker = setInterval(onTick, SECOND_MS);
  const onScreen = AppState.addEventListener('change', (state) => {
    if (state === 'active') restart();
  });
  session = {
    restart,
    stop() {
      clearInterval(ticker);
      onScreen.remove();
      stopWatch?.();
    },
  };
  restart();
}

/** Also stops a task left by an earlier run of the app: its registration outlives the process. */
export async function stopSensors(): Promise<void> {
  session?.stop();
  session = undefined;
  await inTurn(stopPocketUpdates, allowSleep);
}
