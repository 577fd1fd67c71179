import { mailboxRequestSchema, subscriptionSchema } from '@thataway/contract';

import { placeParamsSchema, type Routes } from '../http/routes';

export const alertRoutes: Routes = (api, { mailbox }) => {
  const schema = { params: placeParamsSchema, body: subscriptionSchema };

  api.put('/places/:placeId/subscription', { schema }, ({ params, body }, reply) => {
    mailbox.subscribe(params.placeId, body.pushToken);
    return reply.code(204).send();
  });

  api.delete('/places/:placeId/subscription', { schema }, ({ params, body }, reply) => {
    mailbox.unsubscribe(params.placeId, body.pushToken);
    return reply.code(204).send();
  });

  // A POST, so that the token stays out of URLs and proxy logs.
  api.post('/mailbox', { schema: { body: mailboxRequestSchema } }, ({ body }) =>
    mailbox.collect(body),
  );
};
