import { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Layer } from './Layer';
import { Shell } from './parts';

const TILT_DEG = 32;

interface ShellsProps {
  side: number;
  /** 0 is shut; at 1 the halves have slid apart and faded. */
  apart: SharedValue<number>;
}

function Half({ side, apart, lower }: ShellsProps & { lower?: boolean }) {
  const motion = useAnimatedStyle(() => ({
    opacity: 1 - apart.get() ** 2,
    transform: [
      { rotate: `${TILT_DEG}deg` },
      { translateY: (lower ? 0.24 : -0.24) * side * apart.get() },
    ],
  }));
  return (
    <Layer side={side} style={motion}>
      <Shell lower={lower} />
    </Layer>
  );
}

export function Shells(props: ShellsProps) {
  return (
    <>
      <Half {...props} />
      <Half {...props} lower />
    </>
  );
}
