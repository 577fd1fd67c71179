import type { ReactNode } from 'react';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';

import { Halo } from './Halo';
import { Layer } from './Layer';
import { Seal } from './parts';
import { Shells } from './Shells';

interface OpeningProps {
  side: number;
  /** From 0, sealed, to 1, open. */
  opened: SharedValue<number>;
}

function SealPiece({ side, opened, piece }: OpeningProps & { piece: 'left' | 'right' }) {
  const outward = piece === 'left' ? -1 : 1;
  const fall = useAnimatedStyle(() => {
    const cracked = interpolate(opened.get(), [0.1, 0.16], [0, 1], 'clamp');
    const fallen = interpolate(opened.get(), [0.26, 0.6], [0, 1], 'clamp');
    return {
      opacity: 1 - fallen ** 2,
      transform: [
        { translateX: outward * side * (0.012 * cracked + 0.16 * fallen) },
        { translateY: side * 0.25 * fallen ** 2 },
        { rotate: `${outward * (4 * cracked + 50 * fallen)}deg` },
      ],
    };
  });
  return (
    <Layer side={side} style={fall}>
      <Seal piece={piece} />
    </Layer>
  );
}

/** The seal cracks and falls, the halves part, and `children` rise out. Or all of it just fades. */
export function OpeningCapsule({ children, ...opening }: OpeningProps & { children: ReactNode }) {
  const { side, opened } = opening;
  const still = useReducedMotion();
  const apart = useDerivedValue(() => interpolate(opened.get(), [0.34, 0.72], [0, 1], 'clamp'));
  const rise = useAnimatedStyle(() => ({
    opacity: interpolate(opened.get(), [0.45, 0.7], [0, 1], 'clamp'),
    transform: [
      { scale: still ? 1 : interpolate(opened.get(), [0.45, 0.8, 1], [0.3, 1.08, 1], 'clamp') },
    ],
  }));

  return (
    <Halo side={side}>
      <Animated.View style={rise}>{children}</Animated.View>
      {!still && (
        <>
          <Shells side={side} apart={apart} />
          <SealPiece {...opening} piece="left" />
          <SealPiece {...opening} piece="right" />
        </>
      )}
    </Halo>
  );
}
