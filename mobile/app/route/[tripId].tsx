import { useMemo } from 'react';

import { RouteMapScreen } from '@/components/journal/RouteMapScreen';
import { Unavailable } from '@/components/navigation/Unavailable';
import { useTripId } from '@/components/navigation/useTripId';
import { readFinishedTrip } from '@/lib/journal/finishedTrip';

export default function RouteMapRoute() {
  const tripId = useTripId();
  const finished = useMemo(() => readFinishedTrip(tripId), [tripId]);
  return finished ? <RouteMapScreen {...finished} /> : <Unavailable />;
}
