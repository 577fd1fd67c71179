import { StatePanel, type StatePanelProps } from '@/components/ui/StatePanel';
import { MAX_HELD } from '@/lib/capsules/holding';

const NOTICES = {
  travelling: {
    icon: 'navigate-outline',
    title: 'One trip at a time',
    body: 'This capsule will wait until the one you’re on is over.',
  },
  'hold-limit': {
    icon: 'file-tray-full-outline',
    title: `You can hold at most ${MAX_HELD} capsules`,
    body: 'This one isn’t held. Start it now, or discard one from Held capsules.',
  },
  'invite-offline': {
    icon: 'cloud-offline-outline',
    title: 'Connect to invite.',
    body: 'You can still start this trip.',
  },
  'invite-refused': {
    icon: 'alert-circle-outline',
    title: 'Couldn’t make a code',
    body: 'Try again in a minute. You can still start this trip.',
  },
  'far-from-draw': {
    icon: 'warning-outline',
    title: 'This capsule is far away',
    body: 'You’re a long way from where you drew it. You can still start.',
  },
  'far-for-friend': {
    icon: 'warning-outline',
    title: 'This place is far away',
    body: 'From here it will take you longer than your friend planned. You can still start.',
  },
} satisfies Record<string, StatePanelProps>;

export function SealedNotice({ about }: { about: keyof typeof NOTICES }) {
  return <StatePanel banner tone="warning" {...NOTICES[about]} />;
}
