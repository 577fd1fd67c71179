import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { type TripView, useTrip } from '@/lib/capsules/sealed';

export const tripPath = ({ state, tripId }: TripView): string =>
  ({ active: '/trip', arrived: `/reveal/${tripId}`, abandoned: `/ended/${tripId}` })[state];

/** The trip runs outside React, so this brings up its screen at launch and when it ends. */
export function useFollowTrip(): void {
  const trip = useTrip();
  const pathname = usePathname();
  const path = trip && tripPath(trip);

  const show = useEffectEvent((target: string) => {
    // These screens already show this trip, or hand over to the one that does.
    const own = [target, '/trip', `/sealed/${trip?.capsuleId}`, `/route/${trip?.tripId}`];
    if (!own.includes(pathname)) router.push(target);
  });

  useEffect(() => {
    if (path) show(path);
  }, [path]);
}
