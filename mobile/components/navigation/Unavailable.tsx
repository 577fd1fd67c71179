import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatePanel } from '@/components/ui/StatePanel';

import { goHome } from './goBack';

/** The same for a sealed place as for a mistyped link, so a link tells nothing. */
export function Unavailable() {
  return (
    <Screen dock={<Button label="Go Home" look="filled" onPress={goHome} />}>
      <StatePanel
        icon="lock-closed-outline"
        title="Nothing to show here"
        body="A place opens only once you have arrived at it."
      />
    </Screen>
  );
}
