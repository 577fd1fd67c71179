import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { useColors } from '@/lib/theme/useColors';

import { Layer } from './Layer';

/** The warm disc on which a capsule, or what was in it, is shown. */
export function Halo({ side, children }: { side: number; children: ReactNode }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.centre, { width: side, height: side }]}>
      <Layer side={side}>
        <Circle r={97} fill="none" stroke={colors.hairline} strokeWidth={0.8} />
        <Circle r={78} fill={colors.rustTint} />
      </Layer>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
