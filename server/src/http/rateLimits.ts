import { normalizeIP, type RateLimitPluginOptions } from '@fastify/rate-limit';
import { MINUTE_MS } from '@thataway/contract';

import { Refusal } from '../errors';

// The library's default of 5,000 would let a busy hour push a code guesser out of its memory.
const ADDRESSES_REMEMBERED = 50_000;

export const tooManyRequests = (): Refusal =>
  new Refusal(429, 'rate_limit', 'Too many requests. Try again in a minute.');

/** The allowance that an address shares among the routes with no limit of their own. */
export const sharedLimit = (perMin: number): RateLimitPluginOptions => ({
  max: Math.ceil(perMin),
  timeWindow: MINUTE_MS,
  // A client that has already hung up has no address, on which the default would throw.
  keyGenerator: ({ ip }) => normalizeIP(ip ?? ''),
  cache: ADDRESSES_REMEMBERED,
  errorResponseBuilder: tooManyRequests,
});

export type RouteLimits = ReturnType<typeof routeLimits>;

/** Tighter allowances, counted per route, for what is costly or worth guessing at. */
export function routeLimits(perMin: number) {
  const oneIn = (parts: number) => ({
    rateLimit: { max: Math.ceil(perMin / parts), cache: ADDRESSES_REMEMBERED },
  });
  return { search: oneIn(4), post: oneIn(8), codeLookup: oneIn(12) };
}
