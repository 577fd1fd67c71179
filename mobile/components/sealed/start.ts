import { Platform } from 'react-native';

import { openHeld } from '@/lib/capsules/holding';
import { askCompassAccess } from '@/lib/compass/compass';
import { pocketCueWorks } from '@/lib/cue/cue';
import { showToast } from '@/lib/feedback/toast';
import { readSettings } from '@/lib/settings/settings';
import { startTrip } from '@/lib/trip/runner';

const NO_POCKET_TAP =
  Platform.OS === 'web'
    ? 'A browser can’t tap you once the screen locks, so keep this page open.'
    : 'With notifications off, a locked phone may not tap you. The screen will stay on instead.';

export async function start(capsuleId: string): Promise<void> {
  // Safari grants the compass only to a request made within the press itself.
  void askCompassAccess();
  // The browser's history can lead back to a capsule that has since been held.
  openHeld(capsuleId);
  await startTrip(capsuleId);
  if (readSettings().haptics && !(await pocketCueWorks())) showToast(NO_POCKET_TAP);
}
