/**
 * A way to stop a sensor that works even before it has started. One that fails to start is
 * simply silent, which the trip already shows and recovers from.
 */
export function stopperFor(starting: Promise<{ remove(): void }>): () => void {
  const started = starting.catch(() => undefined);
  return () => void started.then((subscription) => subscription?.remove());
}
