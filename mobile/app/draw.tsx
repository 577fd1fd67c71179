import { Redirect } from 'expo-router';

import { DrawScreen } from '@/components/draw/DrawScreen';
import { useIsTravelling } from '@/lib/capsules/sealed';

export default function DrawRoute() {
  return useIsTravelling() ? <Redirect href="/trip" /> : <DrawScreen />;
}
