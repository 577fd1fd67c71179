import * as Notifications from 'expo-notifications';

import { type CueKind, CUES } from '@/lib/cue/cues';

export type NotificationAccess = 'granted' | 'unasked' | 'denied';

export interface NoteAlert {
  title: string;
  body: string;
  /** The route to open when it is tapped. */
  url: string;
}

const NOTES_CHANNEL = 'notes';

// Without this, one posted as the app leaves or regains the screen would be dropped unfelt.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Channels are Android's: elsewhere these answer null. Setting one again keeps the user's choices. */
const cueChannel = (kind: CueKind) =>
  Notifications.setNotificationChannelAsync(kind, {
    name: CUES[kind].channelName,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: CUES[kind].vibration,
    sound: null,
  });

function accessFrom(permission: Notifications.NotificationPermissionsStatus): NotificationAccess {
  if (permission.granted) return 'granted';
  return permission.status === 'undetermined' ? 'unasked' : 'denied';
}

export const checkNotificationAccess = async (): Promise<NotificationAccess> =>
  accessFrom(await Notifications.getPermissionsAsync());

export async function askNotificationAccess(): Promise<NotificationAccess> {
  // Android 13 shows no prompt until the app has a channel.
  await cueChannel('close');
  const ios = { allowAlert: true, allowSound: true };
  return accessFrom(await Notifications.requestPermissionsAsync({ ios }));
}

/** Allowed is not enough: the walker may have quietened just this channel, or turned sounds off. */
export async function canNotifyCue(kind: CueKind): Promise<boolean> {
  const { granted, ios } = await Notifications.getPermissionsAsync();
  if (!granted || ios?.allowsSound === false) return false;
  const channel = await cueChannel(kind);
  return (
    !channel ||
    (channel.enableVibrate && channel.importance >= Notifications.AndroidImportance.DEFAULT)
  );
}

/** Call `canNotifyCue` first, which also makes the channel. */
export async function notifyCue(kind: CueKind): Promise<void> {
  const { title, body, vibration } = CUES[kind];
  await Notifications.scheduleNotificationAsync({
    // iOS vibrates only for a notification with a sound.
    content: { title, body, sound: true, vibrate: vibration, interruptionLevel: 'timeSensitive' },
    trigger: { channelId: kind },
  });
}

export async function notifyNewNote({ title, body, url }: NoteAlert): Promise<void> {
  await Notifications.setNotificationChannelAsync(NOTES_CHANNEL, {
    name: 'New notes',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { url } },
    trigger: { channelId: NOTES_CHANNEL },
  });
}

/** Includes the notification that launched the app, once. Returns the way to stop listening. */
export function onNotificationOpened(handler: (url: string) => void): () => void {
  function open(response: Notifications.NotificationResponse | null): void {
    const url = response?.notification.request.content.data?.url;
    if (typeof url !== 'string') return;
    Notifications.clearLastNotificationResponse();
    handler(url);
  }
  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}

export const clearNotifications = (): Promise<void> => Notifications.dismissAllNotificationsAsync();
