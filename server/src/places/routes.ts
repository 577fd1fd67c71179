import { searchRequestSchema } from '@thataway/contract';

import type { Routes } from '../http/routes';
import { createSearch } from './search';

export const placeRoutes: Routes = (api, { places, clock }, limits) => {
  const search = createSearch(places);

  api.get('/regions', () => ({ regions: places.regions() }));

  api.post(
    '/places/search',
    { schema: { body: searchRequestSchema }, config: limits.search },
    async ({ body }, reply) => reply.type('application/json').send(await search(body, clock())),
  );
};
