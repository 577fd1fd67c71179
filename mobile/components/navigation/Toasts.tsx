import { SECOND_MS } from '@thataway/contract';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Label } from '@/components/ui/Label';
import { dismissToast, type Toast, useShownToasts } from '@/lib/feedback/toast';
import { radius, size, space } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

const readingTimeMs = (text: string) => 2 * SECOND_MS + 60 * text.length;

function ToastCard({ toast }: { toast: Toast }) {
  const colors = useColors();
  const { text } = toast;
  // On the screen that it leads to, a toast has nothing to wait for.
  const link = usePathname() === toast.link?.url ? undefined : toast.link;

  useEffect(() => void AccessibilityInfo.announceForAccessibility(text), [text]);
  useEffect(() => {
    if (link) return;
    const timer = setTimeout(() => dismissToast(toast), readingTimeMs(toast.text));
    return () => clearTimeout(timer);
  }, [toast, link]);

  function follow(url: string) {
    dismissToast(toast);
    router.navigate(url);
  }

  return (
    <View
      role="alert"
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.rustFill },
        !link && styles.passing,
      ]}
    >
      <Label variant="detail" color="text" style={styles.words}>
        {text}
      </Label>
      {link && <Button label={link.label} look="link" onPress={() => follow(link.url)} />}
      {link && (
        <Button
          label="Dismiss"
          icon="close"
          iconOnly
          look="quiet"
          onPress={() => dismissToast(toast)}
        />
      )}
    </View>
  );
}

/** Below a screen's top bar, so that Back stays within reach. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.layer, { top: top + size.button + space.md }]}>
      {useShownToasts().map((toast) => (
        <ToastCard key={toast.text} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: size.column,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.14)',
  },
  passing: { pointerEvents: 'none' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 170, padding: space.md },
});
