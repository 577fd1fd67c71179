import { StyleSheet } from 'react-native';

import { Label } from '@/components/ui/Label';
import { distanceParts } from '@/lib/format/distance';
import { useSettings } from '@/lib/settings/settings';

/** Read at arm's length, in digits of equal width so that it doesn't shift as it counts down. */
export function Distance({ metres }: { metres: number | null }) {
  const { units } = useSettings();
  const { figure, unit } = distanceParts(metres ?? 0, units);
  return (
    <Label testID="distance" variant="figure" centered style={styles.digits}>
      {metres === null ? '–' : figure}
      <Label variant="title" color="secondaryText">{` ${unit}`}</Label>
    </Label>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
