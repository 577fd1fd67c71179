import { Redirect } from 'expo-router';

import { JoinScreen } from '@/components/invites/JoinScreen';
import { useIsTravelling } from '@/lib/capsules/sealed';

export default function JoinRoute() {
  return useIsTravelling() ? <Redirect href="/trip" /> : <JoinScreen />;
}
