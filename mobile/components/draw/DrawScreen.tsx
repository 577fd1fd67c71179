import { DURATIONS_MIN, type Outing } from '@thataway/contract';
import { useState } from 'react';

import { goBack } from '@/components/navigation/goBack';
import { useOpenSealed } from '@/components/navigation/useOpenSealed';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Heading } from '@/components/ui/Heading';
import { Label } from '@/components/ui/Label';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stacks';
import { targetBand } from '@/lib/draw/band';
import { formatDistance } from '@/lib/format/distance';
import { useSettings } from '@/lib/settings/settings';

import { DrawProblem } from './DrawProblem';
import { DURATION_OPTIONS, MODE_OPTIONS } from './options';
import { useDraw } from './useDraw';

export function DrawScreen() {
  const { defaultMode, units } = useSettings();
  const [outing, setOuting] = useState<Outing>({ durationMin: 30, mode: defaultMode });
  const { draw, busy, failure, forgetFailure } = useDraw(useOpenSealed());
  const { fromM, toM } = targetBand(outing);
  // Past the longest there is no longer trip, but the shortest may still find something.
  const otherMin =
    DURATIONS_MIN.find((minutes) => minutes > outing.durationMin) ?? DURATIONS_MIN[0];

  function choose(change: Partial<Outing>) {
    setOuting({ ...outing, ...change });
    forgetFailure();
  }

  function tryOtherLength() {
    choose({ durationMin: otherMin });
    return draw({ ...outing, durationMin: otherMin });
  }

  return (
    <Screen
      onBack={goBack}
      dock={<Button label="Draw" look="filled" busy={busy} onPress={() => draw(outing)} />}
    >
      <Heading kicker="New capsule" title="How long have you got?" />
      {failure && (
        <DrawProblem
          failure={failure}
          onRetry={() => draw(outing)}
          otherLength={<Button label={`Try ${otherMin} minutes`} onPress={tryOtherLength} />}
        />
      )}
      <Column>
        <Choice
          label="Length"
          large
          options={DURATION_OPTIONS}
          value={outing.durationMin}
          onChange={(durationMin) => choose({ durationMin })}
        />
        <Choice
          label="Mode"
          options={MODE_OPTIONS}
          value={outing.mode}
          onChange={(mode) => choose({ mode })}
        />
      </Column>
      <Label color="secondaryText">
        {`Your place will be about ${formatDistance(fromM, units)} to ${formatDistance(toM, units)} away in a straight line. It stays sealed until you get there.`}
      </Label>
    </Screen>
  );
}
