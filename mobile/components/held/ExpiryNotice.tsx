import { Button } from '@/components/ui/Button';
import { StatePanel } from '@/components/ui/StatePanel';
import { dismissExpiries, HOLD_DAYS, useExpiredCount } from '@/lib/capsules/holding';
import { formatCount } from '@/lib/format/words';

export function ExpiryNotice() {
  const count = useExpiredCount();
  if (count === 0) return null;
  return (
    <StatePanel
      banner
      icon="hourglass-outline"
      title={`${formatCount(count, 'held capsule')} expired`}
      body={`A capsule is held for ${HOLD_DAYS} days, then discarded unopened.`}
    >
      <Button label="OK" onPress={dismissExpiries} />
    </StatePanel>
  );
}
