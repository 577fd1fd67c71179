import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatePanel } from '@/components/ui/StatePanel';

/** Leaves out the error's text, which could name a sealed place. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen dock={<Button label="Try again" look="filled" onPress={retry} />}>
      <StatePanel
        tone="error"
        icon="alert-circle-outline"
        title="Something went wrong"
        body="Your trip and your journal are still on this device."
      />
    </Screen>
  );
}
