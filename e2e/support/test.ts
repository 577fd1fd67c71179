import { join } from 'node:path';

import { test as base, type BrowserContextOptions, expect } from '@playwright/test';

import { type StandIn, startStandIn } from '../../server/src/testing/standIn';
import { Phone } from './Phone';

interface Fixtures {
  server: StandIn;
  /** A device that has just installed the app. */
  newPhone: (options?: BrowserContextOptions) => Promise<Phone>;
  /** A device that is past onboarding, on Home. */
  phone: Phone;
}

/** Each test has a server of its own, and fails on any error in a phone's console. */
export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
  server: async ({}, provide) => {
    const server = await startStandIn({ webDir: join(__dirname, '../../mobile/dist') });
    await provide(server);
    await server.close();
  },

  newPhone: async ({ browser, server }, provide) => {
    const phones: Phone[] = [];
    await provide(async (options) => {
      const phone = await Phone.open(browser, server.url, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
  },

  phone: async ({ newPhone }, provide) => {
    const phone = await newPhone();
    await phone.onboard();
    await provide(phone);
  },
});

export { expect };
