import { MINUTE_MS, type Point } from '@thataway/contract';
import { useEffect, useState } from 'react';

import { useIsForeground } from '@/lib/lifecycle/useIsForeground';
import { checkLocationAccess } from '@/lib/position/access';
import { locate } from '@/lib/position/locate';

import { type SealedView, useSealed } from './sealed';

/** Measured from where the walker stands now, once that is known. */
export function useSealedFromHere(id: string): SealedView | undefined {
  const [found, setFound] = useState<{ point: Point; forCreatedAt: string }>();
  const isForeground = useIsForeground();
  const drawn = useSealed(id);
  const createdAt = drawn?.createdAt;
  const wasHeld = Boolean(drawn?.heldAt);

  useEffect(() => {
    if (createdAt === undefined || !isForeground) return;
    // Just drawn: a second reading would only jitter the distance out of its band.
    if (!wasHeld && Math.abs(Date.now() - Date.parse(createdAt)) < MINUTE_MS) return;
    void locateIfAllowed().then((point) => point && setFound({ point, forCreatedAt: createdAt }));
  }, [createdAt, wasHeld, isForeground]);

  return useSealed(id, found?.forCreatedAt === createdAt ? found?.point : undefined);
}

/** Merely looking at a capsule never raises a permission prompt. */
async function locateIfAllowed(): Promise<Point | undefined> {
  if ((await checkLocationAccess()) !== 'granted') return undefined;
  const here = await locate();
  return here.ok ? here.point : undefined;
}
