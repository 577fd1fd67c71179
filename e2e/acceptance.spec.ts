import { HOUR_MS } from '@thataway/contract';

import { expect, test } from './support/test';

test('1. a fresh install has an empty journal and 22 silhouettes', async ({ phone }) => {
  await phone.page.reload();
  await phone.tab('Journal');
  await phone.sees('Your journal is empty');
  await phone.tab('Collection');
  await expect(phone.page.getByTestId('silhouette')).toHaveCount(22);
});

test('2. a 30-minute walk is sealed 720 to 1,080 m away, with no name or map', async ({
  phone,
}) => {
  await phone.draw('30 min', 'Walk');
  expect(await phone.shownDistanceM()).toBeGreaterThanOrEqual(720);
  expect(await phone.shownDistanceM()).toBeLessThanOrEqual(1080);
  await expect(phone.page.locator('body')).not.toContainText((await phone.place()).placeName);
  await expect(phone.page.getByTestId('start-pin')).toHaveCount(0);
});

test('3. one tap at 140 m, and none on coming back from 200 m', async ({ phone }) => {
  await phone.draw();
  await phone.start();
  await phone.moveTo(140);
  await expect.poll(phone.felt).toHaveLength(1);
  await phone.sees("You're close");
  await phone.moveTo(200);
  await phone.page.reload();
  await phone.moveTo(140);
  await phone.moveTo(120);
  expect(await phone.felt()).toHaveLength(1);
});

test('4. two readings at 30 m reveal the place and count its kind', async ({ phone }) => {
  const { placeName } = await phone.findPlace();
  await phone.sees(placeName);
  await phone.sees('New kind');
  await phone.page.reload();
  await phone.press('Done');
  await phone.tab('Collection');
  await expect(phone.page.getByTestId('found-kind')).toContainText('Found 1');
  await expect(phone.page.getByTestId('silhouette')).toHaveCount(21);
});

test('5. a sixth capsule is not held', async ({ phone }) => {
  for (let held = 0; held < 5; held++) {
    await phone.draw();
    await phone.press('Hold for later');
  }
  await phone.page.reload();
  await phone.draw();
  await phone.press('Hold for later');
  await phone.sees('You can hold at most 5 capsules');
  await phone.press('Back');
  await phone.page.reload();
  await phone.sees('5 of 5 held');
  expect((await phone.place()).state).toBe('sealed');
});

test('6. a friend with the code heads for the same place', async ({ phone, newPhone }) => {
  await phone.draw();
  const friend = await newPhone();
  await friend.onboard();
  await friend.join((await phone.invite()).toLowerCase().replace(/.../, '$& - '));
  await expect(friend.button('Start')).toBeVisible();
  await expect(friend.button(/Hold for later|Invite|Redraw/)).toHaveCount(0);
  expect(await friend.shownDistanceM()).toBe(await phone.shownDistanceM());

  await friend.start();
  await friend.arrive();
  await friend.sees((await phone.place()).placeName);
});

test('7. a code is refused 25 hours after it was made', async ({ phone, newPhone, server }) => {
  await phone.draw();
  const code = await phone.invite();
  server.advanceClock(25 * HOUR_MS);
  const friend = await newPhone();
  await friend.onboard();
  await friend.join(code);
  await friend.sees('Code not found or expired.');
});

test('8. a later walker reads a note, and their own alerts the first', async ({
  phone,
  newPhone,
}) => {
  await phone.draw();
  const code = await phone.invite();
  await phone.start();
  const { placeName } = await phone.arrive();
  await phone.press('Notes');
  await phone.field('Your note').fill('First!');
  await phone.press('Post');
  await expect(phone.page.getByTestId('note')).toContainText('First!');
  await phone.press('Back', 'Done');

  const later = await newPhone();
  await later.onboard();
  await later.join(code);
  await later.start();
  await later.arrive();
  await later.press('Notes');
  await later.sees('First!');
  await expect(phone.text('Someone left a note')).toBeHidden();
  await later.field('Your note').fill('Second.');
  await later.press('Post');

  await phone.sees(`Someone left a note at ${placeName}.`);
  await phone.press('Read');
  await expect(phone.page.getByTestId('note')).toContainText(['Second.', 'First!']);
  await expect(later.text('Someone left a note')).toBeHidden();
});

test('9. offline in mid-trip, the arrow, the distance and the reveal carry on', async ({
  phone,
}) => {
  await phone.draw();
  await phone.start();
  await phone.setOffline(true);
  await phone.moveTo(400);
  const angle = () => phone.page.getByTestId('arrow').evaluate(({ style }) => style.transform);
  const before = await angle();
  await phone.standShortBy(-300);
  await expect(phone.page.getByTestId('distance')).toHaveText('300 m');
  await expect.poll(angle).not.toBe(before);
  await phone.sees((await phone.arrive()).placeName);
});

test('10. an entry with a photo is edited, then deleted with its photo', async ({ phone }) => {
  const entryRow = new RegExp((await phone.findPlace()).placeName);
  await phone.press('Save to journal');
  await phone.field('A few words').fill('First words');
  await phone.addPhoto();
  await phone.press('Save', entryRow);
  await phone.field('A few words').fill('Better words');
  await phone.press('Save');

  await phone.page.reload();
  await phone.press(entryRow);
  await expect(phone.field('A few words')).toHaveValue('Better words');
  await expect(phone.page.getByRole('img', { name: 'Your photo' }).first()).toBeVisible();
  expect(await phone.photoCount()).toBe(1);

  await phone.confirm('Delete');
  await expect.poll(phone.photoCount).toBe(0);
  await phone.page.reload();
  await phone.sees('Your journal is empty');
});

test('11. a school as the only candidate is no place at all', async ({ phone }) => {
  await phone.searchFinds({ awayM: 900, kind: 'school' });
  await phone.press('Draw', 'Draw');
  await phone.sees('No places nearby, try a longer trip.');
  expect(await phone.records('capsule')).toEqual([]);
});

test('12. the route map has a line through the recorded points and both pins', async ({
  phone,
}) => {
  await phone.draw();
  await phone.start();
  for (const metres of [600, 400, 200]) await phone.moveTo(metres);
  await phone.arrive();
  await phone.press('Route map');
  await phone.page.reload();
  const points = await phone.page.getByTestId('route-line').getAttribute('points');
  expect(points?.match(/-?[\d.]+/g)?.length).toBeGreaterThanOrEqual(2 * 5);
  await expect(phone.page.getByTestId('start-pin')).toBeVisible();
  await expect(phone.page.getByTestId('destination-pin')).toBeVisible();
});
