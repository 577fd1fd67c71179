import { useEffect } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motionMs } from '@/lib/theme/tokens';

import { Halo } from './Halo';
import { Layer } from './Layer';
import { Seal } from './parts';
import { Shells } from './Shells';

/** The halves close and the seal is pressed on. Under Reduce Motion, Reanimated skips to the end. */
export function SealingCapsule({ side }: { side: number }) {
  const apart = useSharedValue(1);
  const pressed = useSharedValue(0);

  useEffect(() => {
    apart.set(withTiming(0, { duration: motionMs.slow, easing: Easing.out(Easing.cubic) }));
    const press = withTiming(1, { duration: motionMs.normal, easing: Easing.in(Easing.quad) });
    pressed.set(withDelay(motionMs.slow, press));
  }, [apart, pressed]);

  const stamp = useAnimatedStyle(() => ({
    opacity: pressed.get(),
    transform: [{ scale: 1.8 - 0.8 * pressed.get() }],
  }));

  return (
    <Halo side={side}>
      <Shells side={side} apart={apart} />
      <Layer side={side} style={stamp}>
        <Seal />
      </Layer>
    </Halo>
  );
}
