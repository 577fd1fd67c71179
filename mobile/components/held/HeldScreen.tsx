import { router } from 'expo-router';
import { View } from 'react-native';

import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Across } from '@/components/ui/Stacks';
import { StatePanel } from '@/components/ui/StatePanel';
import { HOLD_DAYS, MAX_HELD, openHeld } from '@/lib/capsules/holding';
import { useSealed, useWaitingIds } from '@/lib/capsules/sealed';
import { formatDate } from '@/lib/format/time';
import { formatOuting } from '@/lib/format/words';

import { DiscardButton } from './DiscardButton';
import { ExpiryNotice } from './ExpiryNotice';

function HeldRow({ capsuleId }: { capsuleId: string }) {
  const capsule = useSealed(capsuleId);
  if (!capsule?.heldAt) return null;

  function open() {
    openHeld(capsuleId);
    router.replace(`/sealed/${capsuleId}`);
  }

  return (
    <Row title={formatOuting(capsule)} meta={`Held ${formatDate(capsule.heldAt)}`}>
      <Across gap="xs">
        <DiscardButton capsuleId={capsuleId} />
        <Button label="Open" onPress={open} />
      </Across>
    </Row>
  );
}

export function HeldScreen() {
  const heldIds = useWaitingIds('held');
  return (
    <Screen onBack={goBack}>
      <Heading
        kicker="Still sealed"
        title="Held capsules"
        lead={`Up to ${MAX_HELD}, for ${HOLD_DAYS} days each.`}
      />
      <ExpiryNotice />
      {heldIds.length === 0 ? (
        <StatePanel
          icon="file-tray-outline"
          title="Nothing held"
          body="Draw a capsule and choose Hold for later to keep it for another day."
        />
      ) : (
        <View>
          {heldIds.map((id) => (
            <HeldRow key={id} capsuleId={id} />
          ))}
        </View>
      )}
    </Screen>
  );
}
