import { useFocusEffect } from 'expo-router';

import { goHome } from './goBack';

/** Stands in for a screen whose capsule or trip is gone. */
export function ReturnHome() {
  useFocusEffect(goHome);
  return null;
}
