import { z } from 'zod';

import { api } from '@/lib/api/client';
import { oneAtATime } from '@/lib/async/oneAtATime';
import { createShelf } from '@/lib/storage/shelf';

const subscriptionSchema = z.object({ placeId: z.string(), pushToken: z.string() });

const subscriptions = createShelf('subscription', subscriptionSchema);

/** Requests that the server has yet to confirm, so that being offline only delays them. */
const owed = createShelf('owed', subscriptionSchema.extend({ method: z.enum(['PUT', 'DELETE']) }));

const idOf = ({ placeId, pushToken }: z.infer<typeof subscriptionSchema>) =>
  `${pushToken}/${placeId}`;

export function subscribe(placeId: string, pushToken: string): void {
  const subscription = { placeId, pushToken };
  const id = idOf(subscription);
  if (subscriptions.read(id)) return;
  owed.writeOrRemember(id, { ...subscription, method: 'PUT' });
  subscriptions.writeOrRemember(id, subscription);
}

/** `meanwhile` may wipe the store: the requests still owed are written after it. */
export function unsubscribeAll(meanwhile?: () => void): void {
  const all = [...subscriptions.list(), ...owed.list()];
  meanwhile?.();
  for (const subscription of all) {
    owed.writeOrRemember(idOf(subscription), { ...subscription, method: 'DELETE' });
    subscriptions.remove(idOf(subscription));
  }
}

/** Sends what is owed, until there is no more or the server cannot take it. */
export const sendSubscriptions = oneAtATime(async () => {
  for (let [next] = owed.list(1); next; [next] = owed.list(1)) {
    const answer = await api.subscription(next.method, next.placeId, next.pushToken);
    if (!answer.ok && answer.reason !== 'not-found') return;
    // Alerts may have been turned off while the request was on its way.
    if (owed.read(idOf(next))?.method === next.method) owed.remove(idOf(next));
  }
});
