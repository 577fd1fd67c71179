import * as Haptics from 'expo-haptics';
import { AppState, Platform, Vibration } from 'react-native';

import { canNotifyCue, notifyCue } from '@/lib/notifications/notifications';

import { type CueKind, CUES } from './cues';

const HAPTICS: Record<CueKind, () => Promise<void>> = {
  close: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  arrival: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** iOS has one fixed buzz, and reads a pattern as the waits before each. */
const IOS_BUZZES: Record<CueKind, number[]> = { close: [0], arrival: [0, 600] };

function vibrate(kind: CueKind): void {
  Vibration.vibrate(Platform.OS === 'ios' ? IOS_BUZZES[kind] : CUES[kind].vibration);
}

async function reachPocket(kind: CueKind): Promise<void> {
  if (!(await canNotifyCue(kind))) return vibrate(kind);
  await notifyCue(kind);
  // Every iOS notification feels the same, so arrival adds to it.
  if (kind === 'arrival' && Platform.OS === 'ios') vibrate(kind);
}

/** Plays whatever can be felt right now. Off screen a haptic resolves, but nothing is felt. */
export async function playCue(kind: CueKind): Promise<void> {
  try {
    await (AppState.currentState === 'active' ? HAPTICS[kind]() : reachPocket(kind));
  } catch {
    vibrate(kind);
  }
}

export const tryTap = (): Promise<void> => playCue('close');

/** Whether the tap can be relied on with the screen off. */
export const pocketCueWorks = (): Promise<boolean> => canNotifyCue('close').catch(() => false);
