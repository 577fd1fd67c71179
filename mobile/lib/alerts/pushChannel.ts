import type { NoteEvent } from '@thataway/contract';

/** How word of a new note reaches this device. */
export interface PushChannel {
  /** Answers this device's token, making one if there is none. */
  register(): string;
  /** Answers a function that stops the handler. */
  onReceive(handler: (event: NoteEvent) => void): () => void;
  unregister(): void;
  /** Fetches what is waiting, on a channel that cannot wake the app. */
  collect?(): Promise<void>;
}
