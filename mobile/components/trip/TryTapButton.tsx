import { Button } from '@/components/ui/Button';
import { tryTap } from '@/lib/cue/cue';
import { useSettings } from '@/lib/settings/settings';

export function TryTapButton() {
  return useSettings().haptics ? (
    <Button label="Try the tap" icon="pulse-outline" look="link" onPress={tryTap} />
  ) : null;
}
