import { SECOND_MS } from '@thataway/contract';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { StatePanel } from '@/components/ui/StatePanel';
import { pocketCueWorks } from '@/lib/cue/cue';
import { readSettings } from '@/lib/settings/settings';

const SHOWN_MS = 10 * SECOND_MS;

const WORDS =
  Platform.OS === 'web'
    ? { title: 'Keep this page open', body: 'A browser can’t tap you once the screen locks.' }
    : {
        title: 'Notifications are off',
        body: 'So a locked phone may not tap you. The screen will stay on instead.',
      };

/** Says, once, as a trip starts, that the tap cannot be counted on in a pocket. */
export function PocketNotice({ startedAt }: { startedAt: string }) {
  const [isStarting, setIsStarting] = useState(
    () => Math.abs(Date.now() - Date.parse(startedAt)) < SHOWN_MS,
  );
  const [works, setWorks] = useState(true);

  useEffect(() => {
    if (readSettings().haptics) void pocketCueWorks().then(setWorks);
    const timer = setTimeout(() => setIsStarting(false), SHOWN_MS);
    return () => clearTimeout(timer);
  }, []);

  return isStarting && !works ? <StatePanel banner icon="sunny-outline" {...WORDS} /> : null;
}
