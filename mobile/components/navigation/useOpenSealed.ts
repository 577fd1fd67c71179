import { router, useNavigation } from 'expo-router';

/** Swaps this screen for a new capsule's, unless the walker has left: then it waits on Home. */
export function useOpenSealed(): (capsule: { capsuleId: string }) => void {
  const navigation = useNavigation();
  return ({ capsuleId }) => {
    if (navigation.isFocused()) router.replace(`/sealed/${capsuleId}`);
  };
}
