import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/lib/theme/useColors';

interface PinProps {
  x?: number;
  y?: number;
  testID?: string;
}

/** A ring centred on its point. */
export function StartPin({ x = 0, y = 0, testID }: PinProps) {
  const colors = useColors();
  return (
    <G transform={`translate(${x} ${y})`} testID={testID}>
      <Circle r={10} fill={colors.card} />
      <Circle r={6} fill={colors.card} stroke={colors.text} strokeWidth={4} />
    </G>
  );
}

/** A drop standing on its point: the two pins differ in shape, not only in colour. */
export function DestinationPin({ x = 0, y = 0, testID }: PinProps) {
  const colors = useColors();
  return (
    <G transform={`translate(${x} ${y})`} testID={testID}>
      <Path
        d="M0 0C-5 -7 -13 -14 -13 -23A13 13 0 0 1 13 -23C13 -14 5 -7 0 0Z"
        fill={colors.rustFill}
        stroke={colors.card}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cy={-23} r={4.5} fill={colors.onRust} />
    </G>
  );
}

/** The pins on their own, for the legend and for Mapbox's markers. */
export const StartIcon = ({ height = 20 }: { height?: number }) => (
  <Svg width={height} height={height} viewBox="-10 -10 20 20">
    <StartPin />
  </Svg>
);

export const DestinationIcon = ({ height = 38 }: { height?: number }) => (
  <Svg width={(height * 28) / 38} height={height} viewBox="-14 -37 28 38">
    <DestinationPin />
  </Svg>
);
