import { Redirect, useLocalSearchParams } from 'expo-router';

import { ReturnHome } from '@/components/navigation/ReturnHome';
import { tripPath } from '@/components/navigation/useFollowTrip';
import { SealedScreen } from '@/components/sealed/SealedScreen';
import { useTrip } from '@/lib/capsules/sealed';
import { useSealedFromHere } from '@/lib/capsules/useSealedFromHere';

export default function SealedRoute() {
  const { capsuleId } = useLocalSearchParams<{ capsuleId: string }>();
  const capsule = useSealedFromHere(capsuleId);
  const trip = useTrip();
  if (trip?.capsuleId === capsuleId) return <Redirect href={tripPath(trip)} />;
  return capsule ? <SealedScreen capsule={capsule} /> : <ReturnHome />;
}
