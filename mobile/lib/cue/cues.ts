export type CueKind = 'close' | 'arrival';

interface Cue {
  /** These can show on a locked screen, so they say nothing of the place. */
  title: string;
  body: string;
  /** Android's name for this sort of notification, in its settings. */
  channelName: string;
  /** Milliseconds off, on, off, on… */
  vibration: number[];
}

export const CUES: Record<CueKind, Cue> = {
  close: {
    title: "You're close",
    body: 'Look up. The place is just ahead.',
    channelName: 'Close tap',
    vibration: [0, 150, 120, 150],
  },
  arrival: {
    title: "You've arrived",
    body: 'Open your capsule to see where you are.',
    channelName: 'Arrival',
    vibration: [0, 120, 90, 120, 90, 600],
  },
};
