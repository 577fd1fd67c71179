// The capsule's pieces, drawn upright about (0, 0) in a box 200 wide.
import { useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { ARROW_PATH } from '@/components/trip/arrowPath';
import { useColors } from '@/lib/theme/useColors';

const SHELL_PATH = 'M-35 0V-50A35 35 0 0 1 35 -50V0Z';

/** The upper half. The lower is the same, mirrored. */
export function Shell({ lower }: { lower?: boolean }) {
  const { text: ink, card, hairline, rustFill } = useColors();
  return (
    <G transform={lower ? 'scale(1 -1)' : undefined}>
      <Path d={SHELL_PATH} fill={card} />
      <Path d="M20 0V-50A35 35 0 0 0 7 -84A35 35 0 0 1 35 -50V0Z" fill={hairline} opacity={0.7} />
      <Rect x={-7} y={-84.5} width={14} height={84.5} fill={rustFill} />
      <Path d="M-35 -50H-7M7 -50H35M-35 -44H-7M7 -44H35" stroke={ink} strokeWidth={1.2} />
      <Path d={SHELL_PATH} fill="none" stroke={ink} strokeWidth={3} strokeLinejoin="round" />
    </G>
  );
}

const LOBES = 11;
/** Pressed wax is never quite round. */
const WAX_PATH = `M${Array.from({ length: 132 }, (_, step) => {
  const angle = (step / 132) * 2 * Math.PI;
  const reach = 26 + 1.1 * Math.sin(LOBES * angle) + 0.7 * Math.sin(3 * angle + 1);
  return `${(reach * Math.cos(angle)).toFixed(2)} ${(reach * Math.sin(angle)).toFixed(2)}`;
}).join('L')}Z`;

const CRACK = 'L2 -32L-3 -14L4 -4L-4 7L3 17L-1 32';

/** The whole seal, or one side of the crack that splits it. */
export function Seal({ piece }: { piece?: 'left' | 'right' }) {
  const { rustFill, rustDeep, onRust } = useColors();
  const clipId = `crack${useId().replace(/\W/g, '')}`;
  const edge = piece === 'left' ? -32 : 32;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={`M${edge} -32${CRACK}H${edge}Z`} />
        </ClipPath>
      </Defs>
      <G clipPath={piece && `url(#${clipId})`}>
        <Path d={WAX_PATH} fill={rustDeep} transform="translate(0 1.6)" />
        <Path d={WAX_PATH} fill={rustFill} />
        <Circle r={19} fill="none" stroke={rustDeep} strokeWidth={1.8} />
        <Path d={ARROW_PATH} fill={onRust} transform="rotate(45) scale(0.16)" />
      </G>
    </>
  );
}
