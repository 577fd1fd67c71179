import { useColorScheme } from 'react-native';

import { type Colors, palettes } from './tokens';

export const useColors = (): Colors =>
  useColorScheme() === 'dark' ? palettes.dark : palettes.light;
