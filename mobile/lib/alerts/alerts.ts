import { type Visit, visits } from '@/lib/collection/visits';
import { isOwnNote } from '@/lib/notes/posting';
import { askNotificationAccess, checkNotificationAccess } from '@/lib/notifications/notifications';
import { changeSettings, readSettings } from '@/lib/settings/settings';

import { mailboxChannel as channel } from './mailboxChannel';
import { sendSubscriptions, subscribe, unsubscribeAll } from './subscriptions';

/** Calls `handler` with the visit to a place where someone else has left a note. */
export const onAlert = (handler: (visit: Visit) => void): (() => void) =>
  channel.onReceive(({ noteId, placeId }) => {
    if (!readSettings().noteAlerts || isOwnNote(noteId)) return;
    const visit = visits.list().find((visited) => visited.placeId === placeId);
    if (visit) handler(visit);
  });

export function followPlace({ placeId }: Visit): void {
  if (readSettings().noteAlerts) subscribe(placeId, channel.register());
}

/** Asks for permission if need be, and answers whether alerts are now on. */
export async function turnAlertsOn(): Promise<boolean> {
  if ((await askNotificationAccess()) !== 'granted') return false;
  changeSettings({ noteAlerts: true });
  visits.list().forEach(followPlace);
  void sendSubscriptions();
  return true;
}

export function turnAlertsOff(): void {
  changeSettings({ noteAlerts: false });
  channel.unregister();
  unsubscribeAll();
  void sendSubscriptions();
}

/** Brings the server up to date and collects what is waiting. */
export async function syncAlerts(): Promise<void> {
  if (readSettings().noteAlerts && (await checkNotificationAccess()) === 'denied') turnAlertsOff();
  // Arrival can happen with no screen, so the latest visit is followed here rather than there.
  visits.list(1).forEach(followPlace);
  await sendSubscriptions();
  await channel.collect?.();
}
