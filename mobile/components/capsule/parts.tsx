// The capsule's pieces, drawn upright about (0, 0) in a box 200 wide.
import { useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { ARROW_PATH } from '@/components/trip/arrowPath';
import { useColors } from '@/lib/theme/useColors';

/** The upper half. The lower is the same, mirrored. */
export function Shell({ lower }: { lower?: boolean }) {
  const { text: metal, page: light, rustFill } = useColors();
  return (
    <G transform={lower ? 'scale(1 -1)' : undefined}>
      <Rect x={-9} y={-90} width={18} height={12} rx={3} fill={metal} />
      <Path d="M-34 0V-50A34 34 0 0 1 34 -50V0Z" fill={metal} />
      <Path d="M-34 -46H34M-34 -41H34" stroke={light} strokeWidth={1.2} opacity={0.55} />
      <Path
        d="M-25 -54A25 25 0 0 1 -13 -72"
        fill="none"
        stroke={light}
        strokeWidth={3}
        strokeLinecap="round"
        opacity={0.4}
      />
      <Rect x={-39} y={-10} width={78} height={9.4} rx={3} fill={metal} />
      <Path d="M-34 -10.6H34" stroke={light} strokeWidth={1.2} opacity={0.55} />
      <Rect x={-5} y={-38} width={10} height={38} fill={rustFill} />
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
        <Path d={ARROW_PATH} fill={onRust} transform="rotate(45) scale(0.17)" />
      </G>
    </>
  );
}
