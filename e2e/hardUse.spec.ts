import { DAY_MS, pointAt } from '@thataway/contract';

import { expect, test } from './support/test';
import { tour } from './support/tour';

test('a failed search says to retry, and a failed redraw keeps the capsule', async ({
  phone,
  server,
}) => {
  await phone.draw();
  const capsule = await phone.place();
  for (const faults of [{ offline: true }, { tooManyRequests: true }, { delayMs: 12_000 }]) {
    server.setFaults(faults);
    await phone.page.reload();
    await phone.press('Redraw');
    await phone.sees('Check your connection and try again.');
    expect(await phone.records('capsule')).toEqual([capsule]);
  }
  server.setFaults({});
  await phone.press('Redraw');
  await expect.poll(async () => (await phone.place()).placeId).not.toBe(capsule.placeId);
  expect(await phone.records('capsule')).toHaveLength(1);
});

test('double taps make one capsule, one trip, one note and one entry', async ({ phone }) => {
  await phone.button('Draw').dblclick();
  await phone.sees('How long have you got?');
  await phone.button('Draw').dblclick({ delay: 60 });
  await phone.button('Start').dblclick({ delay: 60 });
  await expect(phone.button('Give up')).toBeVisible();
  expect(phone.requests).toHaveLength(1);
  await phone.button('Give up').dblclick({ delay: 60 });
  expect(await phone.records('capsule')).toMatchObject([{ state: 'active' }]);

  await phone.arrive();
  await phone.press('Notes');
  await phone.field('Your note').fill('Once');
  await phone.button('Post').dblclick();
  await expect(phone.page.getByTestId('note')).toHaveCount(1);
  await phone.press('Back', 'Save to journal');
  await phone.button('Save').dblclick();
  expect(await phone.records('entry')).toHaveLength(1);
});

test('offline, inviting and joining say to connect, never that the code is wrong', async ({
  phone,
}) => {
  await phone.draw();
  await phone.setOffline(true);
  await phone.press('Invite');
  await phone.sees('Connect to invite.');
  await phone.press('Back');
  await phone.join('ABCDEF');
  await phone.sees('Connect to join');
});

test('notes stay text, keep their draft, stop at three and show from the cache', async ({
  phone,
  server,
}) => {
  await phone.findPlace();
  server.setFaults({ offline: true });
  await phone.press('Notes');
  await phone.sees('You’re offline');
  await expect(phone.text('Be the first')).toBeHidden();

  const texts = ['<b>bold</b> <img src=x> &amp;', '👨‍👩‍👧'.repeat(56), 'שלום مرحبا'];
  await phone.field('Your note').fill('x'.repeat(281));
  await expect(phone.button('Post')).toBeDisabled();
  await phone.field('Your note').fill(texts[0]);
  await phone.press('Post');
  await phone.sees('Connect to post.');
  server.setFaults({});
  await phone.page.reload();
  await expect(phone.field('Your note')).toHaveValue(texts[0]);

  for (const text of texts) {
    await phone.field('Your note').fill(text);
    await phone.press('Post');
    await expect(phone.field('Your note')).toHaveValue('');
  }
  await phone.field('Your note').fill('A fourth');
  await phone.press('Post');
  await phone.sees('3 notes a day');

  server.setFaults({ offline: true });
  await phone.page.reload();
  await phone.sees('You’re offline');
  await expect(phone.page.getByTestId('note')).toContainText(texts.toReversed());
});

test('older notes are paged, and a reported one stays hidden', async ({ phone, server }) => {
  const { placeId } = await phone.findPlace();
  for (let n = 1; n <= 51; n++) {
    const data = { text: `Note number ${n}.`, deviceTag: crypto.randomUUID() };
    await phone.page.request.post(`${server.url}/places/${placeId}/notes`, { data });
  }
  await phone.press('Notes');
  await phone.sees('Note number 51.');
  const flagged = phone.page.waitForResponse('**/report');
  await phone.confirm('Report');
  expect((await flagged).status()).toBe(204);
  await phone.page.reload();
  await expect(phone.page.getByTestId('note').first()).toContainText('Note number 50.');
  await phone.press('Older notes');
  await phone.sees('Note number 1.');
});

test('a held capsule opened 6 km away warns, and can still start', async ({ phone }) => {
  await phone.draw();
  await phone.press('Hold for later');
  await phone.standAt(pointAt(phone.home, 90, 6000));
  await phone.press(/Held capsules/, 'Open');
  await phone.sees('This capsule is far away');
  expect(await phone.shownDistanceM()).toBeGreaterThan(4900);
  await phone.start();
});

test('a full disk says so, and keeps what was typed', async ({ phone }) => {
  await phone.findPlace();
  await phone.press('Save to journal');
  await phone.page.evaluate(() => {
    for (let chars = 2 ** 22; chars >= 1; chars /= 2) {
      try {
        localStorage.setItem(`${chars}`, 'x'.repeat(chars));
      } catch {}
    }
  });
  await phone.field('A few words').fill('Not to be lost');
  await phone.press('Save');
  await phone.sees('Storage is full');
  await expect(phone.field('A few words')).toHaveValue('Not to be lost');
  await phone.page.evaluate(() => localStorage.removeItem(`${2 ** 22}`));
  await phone.press('Save');
  expect(await phone.records('entry')).toMatchObject([{ text: 'Not to be lost' }]);
});

test('with the clock set back a year, the newest find still comes first', async ({ phone }) => {
  await phone.findPlace();
  await phone.press('Save to journal', 'Save');
  await phone.tab('Home');
  await phone.standAt(phone.home);
  await phone.draw();
  await phone.start();
  await phone.moveTo(500);
  await phone.page.clock.setSystemTime(Date.now() - 365 * DAY_MS);
  await phone.arrive();
  await phone.press('Done');

  const { placeName } = await phone.findPlace();
  await phone.press('Save to journal', 'Save');
  await expect(phone.button(/ · /).first()).toContainText(placeName);
});

test('a second tab follows the first, so neither undoes the other’s trip', async ({ phone }) => {
  await phone.draw();
  await phone.start();
  const other = await phone.page.context().newPage();
  await other.goto('/');
  await expect(other.getByTestId('distance')).toBeVisible();
  await phone.confirm('Give up');
  await expect(other.getByRole('button', { name: 'Draw' })).toBeVisible();
  expect(await phone.records('capsule')).toEqual([]);
});

test('every screen loads afresh from its address, as after a reload', async ({ newPhone }) => {
  test.slow();
  const phone = await newPhone();
  const passing = /^(onboarding|join|draw-nothing|invite|confirm|trip-weak)/;
  const headings = () => phone.page.getByRole('heading').allInnerTexts();
  await tour(phone, async (screen) => {
    if (passing.test(screen)) return;
    await phone.page.waitForTimeout(300);
    const [url, before] = [phone.page.url(), await headings()];
    // In a second tab, so that the first keeps its history for the rest of the tour.
    const again = await phone.page.context().newPage();
    again.on('pageerror', (error) => phone.errors.push(String(error)));
    await again.goto(url);
    await expect(
      again.getByRole(/empty|journal|collection/.test(screen) ? 'heading' : 'button').first(),
    ).toBeVisible();
    await expect(again.getByRole('heading'), screen).toHaveText(before, { useInnerText: true });
    expect(again.url()).toBe(url);
    await again.close();
  });
});

test('a month of daily walks repeats no recent place and counts every one', async ({ phone }) => {
  test.slow();
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.page.reload();
  const placeIds: string[] = [];
  for (let day = 0; day < 30; day++) {
    await phone.page.clock.setSystemTime(Date.now() + day * DAY_MS);
    const { placeId } = await phone.findPlace();
    expect(placeIds.slice(-20)).not.toContain(placeId);
    placeIds.push(placeId);
    await phone.press('Save to journal', 'Save');
    await phone.tab('Home');
  }
  expect(await phone.records('entry')).toHaveLength(30);
  expect((await phone.records('kind')).reduce((sum, { count }) => sum + count, 0)).toBe(30);
});

test('300 of the longest rides fit in the browser, each with a full entry', async ({
  newPhone,
}) => {
  const phone = await newPhone({ permissions: [] });
  await phone.press('Next', 'Next', 'Next', 'Allow location', 'Try a practice walk', 'Not now');
  await phone.searchFinds({ awayM: 6700 });
  await phone.draw('60 min', 'Cycle');
  await phone.start();
  await phone.press('Follow the arrow', 'Speed up', 'Speed up', 'Speed up');
  await phone.button('Save to journal').click({ timeout: 90_000 });
  await phone.field('A few words').fill('x'.repeat(500));
  await phone.press('Save');

  const [{ tripId }] = await phone.records('entry');
  await phone.page.evaluate((id) => {
    const ofTrip = Object.entries(localStorage).filter(([key]) => key.includes(id));
    for (let copy = 1; copy < 300; copy++) {
      const newId = String(copy).padStart(8, '0') + id.slice(8);
      for (const [key, text] of ofTrip)
        localStorage.setItem(key.replace(id, newId), text.replaceAll(id, newId));
    }
  }, tripId);
  await phone.page.reload();
  await phone
    .button(/Place 1/)
    .nth(5)
    .click();
  await phone.press(/Route map/);
  await phone.sees('6.7 km');
  expect(await phone.records('entry')).toHaveLength(300);
});
