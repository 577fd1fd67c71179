import { View, type ViewProps } from 'react-native';

import { space } from '@/lib/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  centered?: boolean;
}

export function Column({ gap = 'md', centered, style, ...view }: StackProps) {
  return (
    <View style={[{ gap: space[gap] }, centered && { alignItems: 'center' }, style]} {...view} />
  );
}

/** Wraps, so that large text and narrow phones clip nothing. */
export function Across({ gap = 'sm', centered, style, ...view }: StackProps) {
  return (
    <View
      style={[
        { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space[gap] },
        centered && { justifyContent: 'center' },
        style,
      ]}
      {...view}
    />
  );
}
