import { useEffect, useEffectEvent, useState } from 'react';

import { LocationProblem } from '@/components/location/LocationProblem';
import { PracticeOffer } from '@/components/practice/PracticeOffer';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { useIsForeground } from '@/lib/lifecycle/useIsForeground';
import { askLocationAccess, checkLocationAccess, type LocationAccess } from '@/lib/position/access';

import { HaloPicture } from './pictures';
import { type Progress, Step } from './Step';

export function LocationStep({ progress, onDone }: { progress: Progress; onDone: () => void }) {
  const [blocker, setBlocker] = useState<Exclude<LocationAccess, 'granted' | 'unasked'>>();
  const isForeground = useIsForeground();

  function takeAnswer(access: LocationAccess) {
    if (access === 'granted') onDone();
    else setBlocker(access === 'unasked' ? 'denied' : access);
  }
  const ask = () => askLocationAccess().then(takeAnswer);

  // Coming back from the system's settings moves on without another press.
  const recheck = useEffectEvent(() => blocker && checkLocationAccess().then(takeAnswer));
  useEffect(() => {
    if (isForeground) void recheck();
  }, [isForeground]);

  const label = blocker ? 'Try again' : 'Allow location';
  return (
    <Step progress={progress} dock={<Button label={label} look="filled" onPress={ask} />}>
      {blocker ? (
        <LocationProblem reason={blocker}>
          <PracticeOffer onBegin={onDone} />
        </LocationProblem>
      ) : (
        <>
          <HaloPicture icon="location-outline" />
          <Heading
            kicker="Location"
            title="The arrow needs to know where you are"
            lead="Choose “while using”. Your position and route stay on this phone. A draw sends only a rough area, about 500 m across."
          />
        </>
      )}
    </Step>
  );
}
