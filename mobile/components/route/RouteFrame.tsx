import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/ui/Label';
import { radius, space } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

import type { RouteMapProps } from './framing';
import { DestinationIcon, StartIcon } from './pins';

/** Fills its parent with a drawing of the route, under a legend for the pins. */
export function RouteFrame({
  route,
  destination,
  children,
}: RouteMapProps & { children: ReactNode }) {
  const colors = useColors();
  return (
    <View style={styles.frame}>
      {children}
      <View style={[styles.legend, { backgroundColor: colors.page, borderColor: colors.hairline }]}>
        {route.length > 0 ? (
          <LegendItem icon={<StartIcon height={16} />} name="Start" />
        ) : (
          <LegendItem name="No route was recorded" />
        )}
        {destination && <LegendItem icon={<DestinationIcon height={18} />} name="Destination" />}
      </View>
    </View>
  );
}

const LegendItem = ({ icon, name }: { icon?: ReactNode; name: string }) => (
  <View style={styles.item}>
    {icon}
    <Label variant="caption">{name}</Label>
  </View>
);

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  legend: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    maxWidth: '90%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    borderWidth: StyleSheet.hairlineWidth,
    pointerEvents: 'none',
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
