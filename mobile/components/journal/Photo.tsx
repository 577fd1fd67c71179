import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { usePhoto } from '@/lib/photos/usePhoto';

/** Fills its parent. Cached in memory only, so that deleting the file leaves no copy. */
export function Photo({ photoUri, label = '' }: { photoUri: string; label?: string }) {
  const uri = usePhoto(photoUri);
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      cachePolicy="memory"
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
