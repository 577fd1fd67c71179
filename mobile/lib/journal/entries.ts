import { kindSchema } from '@thataway/contract';
import { z } from 'zod';

import { createShelf } from '@/lib/storage/shelf';

export const ENTRY_MAX_CHARS = 500;

export const entrySchema = z.object({
  id: z.string(),
  capsuleId: z.string(),
  tripId: z.string(),
  placeName: z.string(),
  kind: kindSchema,
  /** Relative to app storage, whose folder moves when iOS updates the app. */
  photoUri: z.string().nullable(),
  text: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type JournalEntry = z.infer<typeof entrySchema>;

/** By trip id: a visit has one entry, and the journal lists newest first. */
export const entries = createShelf<JournalEntry>('entry', entrySchema);
