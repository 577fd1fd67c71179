import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { discardCapsule } from '@/lib/capsules/holding';

export function DiscardButton({ capsuleId }: { capsuleId: string }) {
  return (
    <ConfirmButton
      label="Discard"
      look="quiet"
      question="Discard this capsule?"
      consequence="You’ll never know what was in it."
      onPress={() => discardCapsule(capsuleId)}
    />
  );
}
