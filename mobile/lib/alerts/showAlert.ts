import { AppState, Platform } from 'react-native';

import type { Visit } from '@/lib/collection/visits';
import { showToast } from '@/lib/feedback/toast';
import { notifyNewNote } from '@/lib/notifications/notifications';

/** A banner while the app is open, and always in a browser; otherwise a local notification. */
export function showAlert({ placeName, trip }: Visit): void {
  const url = `/notes/${trip.id}`;
  const body = `Someone left a note at ${placeName}.`;
  if (Platform.OS === 'web' || AppState.currentState === 'active') {
    showToast(body, { label: 'Read', url });
  } else {
    void notifyNewNote({ title: 'New note', body, url });
  }
}
