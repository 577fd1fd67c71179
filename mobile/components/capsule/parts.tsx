// The capsule's pieces, drawn upright about (0, 0) in a box 200 wide.
import { useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { ARROW_PATH } from '@/components/trip/arrowPath';
import { palettes } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

// Paper and iron in either theme: a thing, not a piece of the interface.
const { card: PAPER, hairline: SHADE, text: IRON, rustDeep: RIBBON } = palettes.light;

const SHELL_PATH = 'M-33 0V-56A33 31 0 0 1 33 -56V0Z';

/** The upper half. The lower is the same, mirrored. */
export function Shell({ lower }: { lower?: boolean }) {
  const { text } = useColors();
  return (
    <G transform={lower ? 'scale(1 -1)' : undefined}>
      <Path d={SHELL_PATH} fill={PAPER} />
      <Rect x={17} y={-56} width={16} height={56} fill={SHADE} />
      <Path d="M-33 -50V-56A33 31 0 0 1 33 -56V-50Q0 -58 -33 -50Z" fill={IRON} />
      <Path d="M-33 -44Q0 -52 33 -44" fill="none" stroke={IRON} strokeWidth={1.4} />
      <Path
        d="M-23 -64A24 22 0 0 1 -9 -78"
        fill="none"
        stroke={PAPER}
        strokeWidth={3}
        strokeLinecap="round"
        opacity={0.45}
      />
      <Path d={SHELL_PATH} fill="none" stroke={text} strokeWidth={2.4} strokeLinejoin="round" />
      <Rect x={-36} y={-8} width={72} height={9.4} rx={1.5} fill={RIBBON} />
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
