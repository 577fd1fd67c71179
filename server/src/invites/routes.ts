import { inviteRequestSchema, tidyCode } from '@thataway/contract';
import { z } from 'zod';

import { Refusal } from '../errors';
import type { Routes } from '../http/routes';

export const inviteRoutes: Routes = (api, { invites, places }, limits) => {
  api.post(
    '/invites',
    { schema: { body: inviteRequestSchema }, config: limits.post },
    ({ body: { placeId, ...outing } }, reply) => {
      const place = places.find(placeId);
      if (!place) throw new Refusal(404, 'not_found', 'This server does not have that place.');
      return reply.code(201).send(invites.issue(place, outing));
    },
  );

  api.get(
    '/invites/:code',
    { schema: { params: z.object({ code: z.string() }) }, config: limits.codeLookup },
    ({ params }) => {
      const invite = invites.find(tidyCode(params.code));
      if (!invite) throw new Refusal(404, 'not_found', 'Code not found or expired.');
      return invite;
    },
  );
};
