import { Redirect } from 'expo-router';

import { ReturnHome } from '@/components/navigation/ReturnHome';
import { tripPath } from '@/components/navigation/useFollowTrip';
import { TripScreen } from '@/components/trip/TripScreen';
import { useTrip } from '@/lib/capsules/sealed';

export default function TripRoute() {
  const trip = useTrip();
  if (!trip) return <ReturnHome />;
  return trip.state === 'active' ? <TripScreen trip={trip} /> : <Redirect href={tripPath(trip)} />;
}
