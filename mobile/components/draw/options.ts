import { type DurationMin, DURATIONS_MIN, type Mode } from '@thataway/contract';

import type { Option } from '@/components/ui/Choice';

export const DURATION_OPTIONS: Option<DurationMin>[] = DURATIONS_MIN.map((value) => ({
  value,
  label: `${value} min`,
}));

export const MODE_OPTIONS: Option<Mode>[] = [
  { value: 'walk', label: 'Walk', icon: 'walk-outline' },
  { value: 'cycle', label: 'Cycle', icon: 'bicycle-outline' },
];
