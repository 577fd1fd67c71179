import Ionicons from '@expo/vector-icons/Ionicons';

import type { Colors } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';

export const ICON_FONT = Ionicons.font;

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
