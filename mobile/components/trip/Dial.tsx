import { useEffect } from 'react';
import { View } from 'react-native';
import {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Path, Text as SvgText } from 'react-native-svg';

import { Layer } from '@/components/capsule/Layer';
import { fonts, motionMs } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

import { ARROW_PATH } from './arrowPath';

const RING_RADIUS = 97;
const DIMMED = 0.3;

const TICKS_PATH = Array.from({ length: 24 }, (_, tick) => {
  const [x, y] = [Math.sin((tick * Math.PI) / 12), -Math.cos((tick * Math.PI) / 12)];
  const inner = tick % 6 === 0 ? 87 : 90;
  return `M${(x * inner).toFixed(2)} ${(y * inner).toFixed(2)}L${(x * 93).toFixed(2)} ${(y * 93).toFixed(2)}`;
}).join('');

interface DialProps {
  side: number;
  arrowDeg: SharedValue<number>;
  northDeg: SharedValue<number>;
  close?: boolean;
  dimmed?: boolean;
  northMarker?: boolean;
}

function useEased(target: number): SharedValue<number> {
  const value = useSharedValue(target);
  useEffect(() => value.set(withTiming(target, { duration: motionMs.slow })), [value, target]);
  return value;
}

/** The arrow in its ring. The angles are shared values, so turning it renders nothing. */
export function Dial({ side, arrowDeg, northDeg, close, dimmed, northMarker }: DialProps) {
  const colors = useColors();
  const warmth = useEased(close ? 1 : 0);
  const strength = useEased(dimmed ? DIMMED : 1);

  const warm = useAnimatedStyle(() => ({ opacity: warmth.get() }));
  const north = useAnimatedStyle(() => ({ transform: [{ rotate: `${northDeg.get()}deg` }] }));
  const arrow = useAnimatedStyle(() => ({
    opacity: strength.get(),
    transform: [{ rotate: `${arrowDeg.get()}deg` }],
  }));

  return (
    <View aria-hidden style={{ width: side, height: side, overflow: 'hidden' }}>
      <Layer side={side}>
        <Circle r={RING_RADIUS} fill={colors.card} stroke={colors.hairline} strokeWidth={1} />
      </Layer>
      <Layer side={side} style={warm}>
        <Circle r={RING_RADIUS} fill={colors.rustTint} stroke={colors.rustFill} strokeWidth={4} />
      </Layer>
      <Layer side={side} style={north}>
        <Path d={TICKS_PATH} stroke={colors.silhouette} strokeWidth={1} strokeLinecap="round" />
        {northMarker && (
          <>
            <Circle cy={-89} r={10} fill={colors.rustFill} />
            <SvgText
              testID="north-marker"
              y={-84.2}
              textAnchor="middle"
              fontSize={14}
              fontFamily={fonts.condensedBold}
              fill={colors.onRust}
            >
              N
            </SvgText>
          </>
        )}
      </Layer>
      <Layer side={side} style={arrow} testID="arrow">
        <Path d={ARROW_PATH} fill={close ? colors.rustText : colors.text} />
      </Layer>
    </View>
  );
}
