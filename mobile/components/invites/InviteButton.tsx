import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { inviteFriend } from '@/lib/invites/invites';

import { InviteSheet } from './InviteSheet';

interface InviteButtonProps {
  capsuleId: string;
  disabled: boolean;
  onRefusal: (refusal: 'invite-offline' | 'invite-refused' | undefined) => void;
}

export function InviteButton({ capsuleId, disabled, onRefusal }: InviteButtonProps) {
  const [code, setCode] = useState<string>();

  async function invite() {
    onRefusal(undefined);
    const answer = await inviteFriend(capsuleId);
    if (answer.ok) setCode(answer.value);
    else onRefusal(answer.reason === 'offline' ? 'invite-offline' : 'invite-refused');
  }

  return (
    <>
      <Button label="Invite" look="quiet" grow disabled={disabled} onPress={invite} />
      {code && <InviteSheet code={code} onClose={() => setCode(undefined)} />}
    </>
  );
}
