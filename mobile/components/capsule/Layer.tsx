import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { type AnimatedProps } from 'react-native-reanimated';
import Svg from 'react-native-svg';

interface LayerProps {
  side: number;
  style?: AnimatedProps<ViewProps>['style'];
  testID?: string;
  children: ReactNode;
}

/** One moving piece of a picture. Moving a view, not SVG attributes, stays off the JS thread. */
export function Layer({ side, style, testID, children }: LayerProps) {
  return (
    <Animated.View testID={testID} style={[StyleSheet.absoluteFill, style]}>
      <Svg width={side} height={side} viewBox="-100 -100 200 200">
        {children}
      </Svg>
    </Animated.View>
  );
}
