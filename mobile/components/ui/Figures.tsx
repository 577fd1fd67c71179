import { StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme/tokens';

import { Label } from './Label';
import { Across } from './Stacks';

/** A few labelled figures, side by side. */
export function Figures({ figures }: { figures: Record<string, string> }) {
  return (
    <Across centered gap="lg">
      {Object.entries(figures).map(([label, figure]) => (
        <View key={label} accessible style={styles.figure}>
          <Label variant="heading">{figure}</Label>
          <Label variant="detail">{label}</Label>
        </View>
      ))}
    </Across>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'center', paddingHorizontal: space.lg } });
