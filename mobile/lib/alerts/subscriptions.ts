import { z } from 'zod';

import { api } from '@/lib/api/client';
import { oneAtATime } from '@/lib/async/oneAtATime';
import { createShelf } from '@/lib/storage/shelf';

const subscriptionSchema = z.object({
  placeId: z.string(),
  pushToken: z.string(),
  /** The request that the server has yet to confirm. */
  owed: z.enum(['PUT', 'DELETE']).nullable(),
});
type Subscription = z.infer<typeof subscriptionSchema>;

/** What the server knows or must still be told, so that being offline only delays it. */
const subscriptions = createShelf('subscription', subscriptionSchema);

const idOf = ({ placeId, pushToken }: Omit<Subscription, 'owed'>) => `${pushToken}/${placeId}`;

const put = (subscription: Subscription) =>
  subscriptions.writeOrRemember(idOf(subscription), subscription);

export function subscribe(placeId: string, pushToken: string): void {
  if (!subscriptions.read(idOf({ placeId, pushToken }))) put({ placeId, pushToken, owed: 'PUT' });
}

/** `meanwhile` may wipe the store: the requests still owed are written after it. */
export function unsubscribeAll(meanwhile?: () => void): void {
  const all = subscriptions.list();
  meanwhile?.();
  for (const subscription of all) put({ ...subscription, owed: 'DELETE' });
}

/** Sends what is owed, until there is no more or the server cannot take it. */
export const sendSubscriptions = oneAtATime(async () => {
  for (;;) {
    const next = subscriptions.list().find(({ owed }) => owed);
    if (!next?.owed) return;

    const answer = await api.subscription(next.owed, next.placeId, next.pushToken);
    if (!answer.ok && answer.reason !== 'not-found') return;

    const id = idOf(next);
    if (subscriptions.read(id)?.owed !== next.owed) continue;
    if (next.owed === 'DELETE') subscriptions.remove(id);
    else put({ ...next, owed: null });
  }
});
