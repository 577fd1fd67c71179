import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Label } from '@/components/ui/Label';
import { Across, Column } from '@/components/ui/Stacks';
import { radius, space } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

interface LiveCardProps {
  kicker: string;
  title: string;
  picture: ReactNode;
  /** Buttons. */
  children?: ReactNode;
}

/** The one large card, for what is live. */
export function LiveCard({ kicker, title, picture, children }: LiveCardProps) {
  const { card, hairline } = useColors();
  return (
    <Column style={[styles.card, { backgroundColor: card, borderColor: hairline }]}>
      <Across gap="lg">
        {picture}
        <Column gap="xs" style={styles.words}>
          <Label variant="kicker">{kicker}</Label>
          <Label variant="heading">{title}</Label>
        </Column>
      </Across>
      {children && <Across>{children}</Across>}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderWidth: 1, borderRadius: radius.xl },
  words: { flex: 1, minWidth: 120 },
});
