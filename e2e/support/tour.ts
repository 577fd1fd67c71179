import { expect } from '@playwright/test';

import type { Phone } from './Phone';

const LONG_NAME =
  'The Worshipful Company of Lighthousekeepers’ Memorial Reading Room and Donaudampfschifffahrtsgesellschaftskapitänsmuseum';

/** Takes a new phone through every screen, empty and full, and calls `look` at each. */
export async function tour(phone: Phone, look: (screen: string) => Promise<void>) {
  const { page } = phone;
  const steps = ['Next', 'Next', 'Next', 'Allow location', 'Allow notifications'];
  for (const [index, step] of steps.entries()) {
    await expect(phone.button(step)).toBeVisible();
    await look(`onboarding-${index + 1}`);
    await phone.press(step);
  }

  for (const tab of ['Journal', 'Collection', 'Settings', 'Home']) {
    await phone.tab(tab);
    await look(`${tab.toLowerCase()}-empty`);
  }
  await phone.press(/Held capsules/);
  await look('held-empty');
  await phone.press('Back');
  await phone.join('ZZZZZZ');
  await phone.sees('Code not found or expired.');
  await look('join');
  await phone.press('Back', 'Draw');
  await look('draw');
  await phone.searchFinds();
  await phone.press('Draw');
  await phone.sees('No places nearby');
  await look('draw-nothing');
  await page.unrouteAll();

  await phone.press('Draw');
  await expect(phone.button('Start')).toBeVisible();
  await look('sealed');
  await phone.press('Invite');
  await phone.sees('Invite a friend');
  await look('invite');
  await phone.press('Close', 'Hold for later', /Held capsules/);
  await look('held');
  await phone.press('Back');

  await phone.draw();
  await phone.start();
  await phone.moveTo(420);
  await look('trip');
  await phone.standShortBy(300, 150);
  await phone.sees('Weak signal');
  await look('trip-weak');
  await phone.moveTo(140);
  await phone.sees("You're close");
  await look('trip-close');
  const { placeName } = await phone.arrive();
  await look('reveal');
  await phone.press('Notes');
  await phone.sees('Be the first');
  await look('notes-empty');
  await phone.field('Your note').fill('Sit on the left, the light is better there. ☀️');
  await phone.press('Post');
  await expect(page.getByTestId('note')).toBeVisible();
  await look('notes');
  await phone.press('Back', 'Route map');
  await look('route');
  await phone.press('Back', 'Save to journal');
  await look('entry-empty');
  await phone.field('A few words').fill('Walked past this for years and never went in.');
  await phone.addPhoto();
  await phone.press('Save');

  await phone.tab('Home');
  await phone.searchFinds({ awayM: 900, name: LONG_NAME, kind: 'museum', placeId: 'osm-w1' });
  await phone.findPlace();
  await page.unrouteAll();
  await look('reveal-long');
  await phone.press('Save to journal', 'Save');
  await look('journal');
  await phone.press(/Worshipful/);
  await look('entry-long');
  await phone.press('Back', new RegExp(placeName));
  await look('entry');
  await phone.press('Back');
  await phone.tab('Collection');
  await look('collection');

  await phone.tab('Home');
  await phone.standAt(phone.home);
  await phone.draw();
  await phone.press('Back');
  await look('home');
  await phone.press('Open capsule');
  await phone.start();
  await phone.moveTo(500);
  await phone.press('End trip');
  await look('confirm');
  await page.getByRole('dialog').getByRole('button', { name: 'End trip' }).click();
  await phone.sees('The way you came');
  await look('ended');
}
