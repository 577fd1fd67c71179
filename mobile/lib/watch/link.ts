import { requireOptionalNativeModule } from 'expo';

/** modules/watch-link. With no watch paired, `isInFront` is false and messages go nowhere. */
export interface WatchLink {
  /** Whether the watch app is on the wearer's screen, the only time that `send` gets through. */
  isInFront(): boolean;
  send(json: string): void;
  /** Replaces the one message that the watch app finds when it next opens. */
  leave(json: string): void;
  /** The link has come up, or the watch app has come to the front or left it. */
  addListener(event: 'onChange', listener: () => void): { remove(): void };
}

/** Null on Android and in a browser, which have no such module. */
export const openWatchLink = (): WatchLink | null =>
  requireOptionalNativeModule<WatchLink>('WatchLink');
