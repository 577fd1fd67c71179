import { StyleSheet, useColorScheme } from 'react-native';

import type { Mapbox } from '@/lib/route/mapTiles';
import { useColors } from '@/lib/theme/useColors';

import { cameraBounds, PADDING, positionNear, shownPoints, type RouteMapProps } from './framing';
import { DestinationIcon, StartIcon } from './pins';

interface Props extends RouteMapProps {
  mapbox: Mapbox;
  onLoaded(): void;
  onError(): void;
}

/** Mapbox's terms ask that its logo and attribution stay visible, as they are by default. */
export function RouteOnTiles({ route, destination, mapbox, onLoaded, onError }: Props) {
  const { Camera, LineLayer, MapView, MarkerView, ShapeSource, StyleURL } = mapbox;
  const colors = useColors();
  const isDark = useColorScheme() === 'dark';

  const points = shownPoints({ route, destination });
  const origin = points[0];
  if (!origin) return null;
  const line = route.map((point) => positionNear(origin, point));

  return (
    <MapView
      aria-label="Map of your route"
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Light}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      onDidFinishLoadingMap={onLoaded}
      onMapLoadingError={onError}
    >
      <Camera bounds={cameraBounds(origin, points)} padding={PADDING} animationMode="none" />
      {line.length > 1 && (
        <ShapeSource id="route" shape={{ type: 'LineString', coordinates: line }}>
          <LineLayer
            id="route-line"
            style={{
              lineColor: colors.rustText,
              lineWidth: 4,
              lineCap: 'round',
              lineJoin: 'round',
            }}
          />
        </ShapeSource>
      )}
      {line[0] && (
        <MarkerView coordinate={line[0]} allowOverlap>
          <StartIcon />
        </MarkerView>
      )}
      {destination && (
        <MarkerView
          coordinate={positionNear(origin, destination)}
          anchor={{ x: 0.5, y: 1 }}
          allowOverlap
        >
          <DestinationIcon />
        </MarkerView>
      )}
    </MapView>
  );
}
