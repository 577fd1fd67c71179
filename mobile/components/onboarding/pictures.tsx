import { useSharedValue } from 'react-native-reanimated';

import { Halo } from '@/components/capsule/Halo';
import { SealingCapsule } from '@/components/capsule/SealingCapsule';
import { KindGlyph } from '@/components/kinds/KindGlyph';
import { Dial } from '@/components/trip/Dial';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Stage } from '@/components/ui/Stage';

const SIDE = 300;

export const CapsulePicture = () => (
  <Stage maxSide={SIDE}>{(side) => <SealingCapsule side={side} />}</Stage>
);

export function ArrowPicture() {
  const arrowDeg = useSharedValue(38);
  const northDeg = useSharedValue(0);
  return (
    <Stage maxSide={SIDE}>
      {(side) => <Dial side={side} arrowDeg={arrowDeg} northDeg={northDeg} />}
    </Stage>
  );
}

/** With no icon, it shows a place that might be found. */
export const HaloPicture = ({ icon }: { icon?: IconName }) => (
  <Stage maxSide={SIDE}>
    {(side) => (
      <Halo side={side}>
        {icon ? (
          <Icon name={icon} size={side * 0.36} color="rustText" />
        ) : (
          <KindGlyph kind="landmark" size={side * 0.42} />
        )}
      </Halo>
    )}
  </Stage>
);
