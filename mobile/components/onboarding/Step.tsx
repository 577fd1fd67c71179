import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { space } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

export interface Progress {
  at: number;
  of: number;
}

interface StepProps {
  progress: Progress;
  dock: ReactNode;
  children: ReactNode;
}

export function Step({ progress: { at, of }, dock, children }: StepProps) {
  const colors = useColors();
  return (
    <Screen dock={dock}>
      <View role="progressbar" aria-label={`Step ${at + 1} of ${of}`} style={styles.track}>
        {Array.from({ length: of }, (_, step) => (
          <View
            key={step}
            style={[
              styles.part,
              { backgroundColor: step <= at ? colors.rustFill : colors.hairline },
            ]}
          />
        ))}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: space.xs },
  part: { flex: 1, height: 4, borderRadius: 2 },
});
