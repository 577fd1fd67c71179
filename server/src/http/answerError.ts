import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { Refusal } from '../errors';

/** Gives every failure the same `{error, message}` body. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode = 500, message } = error;
  if (statusCode < 500) {
    const fallback = statusCode === 413 ? 'too_large' : 'bad_request';
    const reason = error instanceof Refusal ? error.reason : fallback;
    return reply.code(statusCode).send({ error: reason, message });
  }
  // The route's pattern only: its address, URL and body could locate a walker.
  console.error(`${request.method} ${request.routeOptions.url} failed: ${error.stack}`);
  return reply.code(500).send({ error: 'server_error', message: 'The server failed. Try again.' });
}
