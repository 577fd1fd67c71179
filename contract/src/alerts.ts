import { z } from 'zod';

import { placeIdSchema } from './places';

export const subscriptionSchema = z.object({ pushToken: z.string().min(1).max(256) });

export const noteEventSchema = z.object({ noteId: z.guid(), placeId: placeIdSchema });
export type NoteEvent = z.infer<typeof noteEventSchema>;

/** `after` is the last answer's `cursor`, so an answer lost on the way loses no event. */
export const mailboxRequestSchema = subscriptionSchema.extend({ after: z.int().min(0) });
export type MailboxRequest = z.infer<typeof mailboxRequestSchema>;

export const mailboxSchema = z.object({ events: z.array(noteEventSchema), cursor: z.int() });
export type Mailbox = z.infer<typeof mailboxSchema>;
