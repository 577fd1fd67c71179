import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Across, Column } from './Stacks';

const TONES = {
  calm: { ink: 'rustText', ground: 'rustTint' },
  warning: { ink: 'amberText', ground: 'amberTint' },
  error: { ink: 'redText', ground: 'redTint' },
} as const;

export interface StatePanelProps {
  icon: IconName;
  /** Names the state or the blocker. */
  title: string;
  /** Says the way on. */
  body?: string;
  tone?: keyof typeof TONES;
  /** A strip above content that is still there, rather than a panel in its place. */
  banner?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

/** Every empty, offline, permission and error state. */
export function StatePanel({
  icon,
  title,
  body,
  tone = 'calm',
  banner,
  children,
}: StatePanelProps) {
  const { ink, ground } = TONES[tone];
  const tint = { backgroundColor: useColors()[ground] };
  const role = tone === 'calm' ? 'status' : 'alert';

  if (banner) {
    return (
      <Column role={role} aria-live="polite" style={[styles.banner, tint]}>
        <View style={styles.bannerLine}>
          <Icon name={icon} color={ink} />
          <Column gap="xs" style={styles.bannerWords}>
            <Label variant="strong">{title}</Label>
            {body && <Label variant="detail">{body}</Label>}
          </Column>
        </View>
        {children && <Across>{children}</Across>}
      </Column>
    );
  }
  return (
    <Column role={role} aria-live="polite" centered style={styles.panel}>
      <View style={[styles.badge, tint]}>
        <Icon name={icon} size={28} color={ink} />
      </View>
      <Label variant="heading" centered>
        {title}
      </Label>
      {body && (
        <Label color="secondaryText" centered>
          {body}
        </Label>
      )}
      {children && <Across centered>{children}</Across>}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.md },
  bannerLine: { flexDirection: 'row', gap: space.md },
  bannerWords: { flex: 1 },
  panel: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  badge: { padding: space.lg, borderRadius: radius.xl },
});
