import { KINDS } from '@thataway/contract';
import fc from 'fast-check';

const GUID = '3f2c8a1e-5b7d-4c9a-8e6f-0a1b2c3d4e5f';

/** Every route with a valid body, to be spoilt. `:` marks where an id goes. */
const ROUTES: [method: string, path: string, body?: Record<string, unknown>][] = [
  ['GET', '/health'],
  ['GET', '/regions'],
  ['POST', '/places/search', { lat: 30, lon: -40, radiusM: 500, kinds: KINDS }],
  ['POST', '/invites', { placeId: 'osm-n1', durationMin: 30, mode: 'walk' }],
  ['GET', '/invites/:'],
  ['GET', '/places/:/notes'],
  ['GET', '/places/osm-n1/notes?before=:'],
  ['POST', '/places/:/notes', { text: 'Hello', deviceTag: GUID, id: GUID }],
  ['POST', '/notes/:/report', {}],
  ['PUT', '/places/:/subscription', { pushToken: 'token' }],
  ['DELETE', '/places/:/subscription', { pushToken: 'token' }],
  ['POST', '/mailbox', { pushToken: 'token', after: 0 }],
  ['GET', '/:'],
];

const oddId = fc.oneof(
  fc.constantFrom(
    'osm-n1',
    GUID,
    '',
    '%',
    '%00',
    '%ff',
    '..%2f..',
    '-1',
    '1e400',
    'x'.repeat(5000),
  ),
  fc.string({ unit: 'grapheme' }).map(encodeURIComponent),
);
const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, '', '\0', '\ud800', -1, 90, -180, 2 ** 53, 1e308, 'x'.repeat(300)),
);
const oddText = fc.oneof(
  fc.string(),
  fc.constantFrom('{"__proto__":{"a":1}}', '['.repeat(4000), `"${'x'.repeat(20_000)}"`),
);

const spoilt = (valid: Record<string, unknown>) =>
  fc.oneof(
    oddText,
    fc.nat(40).map((length) => JSON.stringify(valid).slice(0, length)),
    {
      weight: 4,
      arbitrary: fc
        .tuple(fc.constantFrom('extra', ...Object.keys(valid)), oddValue)
        .map(([key, value]) => JSON.stringify({ ...valid, [key]: value })),
    },
  );

const malformedRequest = fc.constantFrom(...ROUTES).chain(([method, path, body]) =>
  fc.record({
    method: fc.constant(method),
    path: oddId.map((id) => path.replace(':', () => id)),
    body: body ? spoilt(body) : fc.constant(undefined),
    contentType: fc.oneof(
      { weight: 6, arbitrary: fc.constant('application/json') },
      fc.constantFrom('text/plain', 'application/xml', 'application/json; charset=utf-16', ';'),
    ),
  }),
);

/** Sends seeded malformed and oversized requests to every route, and answers each one's status. */
export async function sendMalformed(url: string, count: number, seed: number) {
  const answers = [];
  for (const request of fc.sample(malformedRequest, { numRuns: count, seed })) {
    const { method, path, body, contentType } = request;
    const response = await fetch(url + path, {
      method,
      body,
      headers: { 'content-type': contentType },
    });
    await response.arrayBuffer();
    answers.push({ ...request, status: response.status });
  }
  return answers;
}
