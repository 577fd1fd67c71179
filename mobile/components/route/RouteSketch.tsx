import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';

import { useColors } from '@/lib/theme/useColors';

import { fitToView, shownPoints, type RouteMapProps } from './framing';
import { DestinationPin, StartPin } from './pins';

const GRID_STEP = 32;

function gridPath(width: number, height: number): string {
  const lines = (length: number, line: (at: number) => string) =>
    Array.from({ length: Math.ceil(length / GRID_STEP) }, (_, index) =>
      line(((length / 2) % GRID_STEP) + index * GRID_STEP),
    ).join('');
  return lines(width, (x) => `M${x} 0V${height}`) + lines(height, (y) => `M0 ${y}H${width}`);
}

function describe({ route, destination }: RouteMapProps): string {
  if (route.length === 0) return 'Map. No route was recorded.';
  return `Map of your route from the start${destination ? ' to the destination' : ''}, north up`;
}

/** The route on squared paper, in true proportion. It needs no tiles and no connection. */
export function RouteSketch({ route, destination }: RouteMapProps) {
  const colors = useColors();
  const [view, setView] = useState({ width: 320, height: 320 });

  const { line, start, end } = useMemo(() => {
    const place = fitToView(shownPoints({ route, destination }), view);
    const placed = route.map(place);
    return {
      line: placed.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' '),
      start: placed[0],
      end: destination && place(destination),
    };
  }, [route, destination, view]);

  return (
    <View
      accessible
      role="img"
      aria-label={describe({ route, destination })}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.card }]}
      onLayout={({ nativeEvent: { layout } }) => setView(layout)}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${view.width} ${view.height}`}>
        <Path d={gridPath(view.width, view.height)} stroke={colors.well} strokeWidth={1} />
        {start && (
          <>
            <Polyline
              testID="route-line"
              points={line}
              fill="none"
              stroke={colors.rustText}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <StartPin testID="start-pin" {...start} />
          </>
        )}
        {end && <DestinationPin testID="destination-pin" {...end} />}
      </Svg>
    </View>
  );
}
