import { Text, type TextProps } from 'react-native';

import { type Colors, textStyles } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

type Variant = keyof typeof textStyles;

export interface LabelProps extends TextProps {
  variant?: Variant;
  color?: keyof Colors;
  centered?: boolean;
}

const USUAL_COLOR: Partial<Record<Variant, keyof Colors>> = {
  kicker: 'rustText',
  detail: 'secondaryText',
  caption: 'secondaryText',
};

/** Already large, so they grow less with the system's text size and stay on the screen. */
const MOST_GROWTH: Partial<Record<Variant, number>> = { figure: 1.15, title: 1.5 };

export function Label({ variant = 'body', color, centered, style, ...text }: LabelProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      style={[
        textStyles[variant],
        { color: colors[color ?? USUAL_COLOR[variant] ?? 'text'], maxWidth: '100%' },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...text}
    />
  );
}
