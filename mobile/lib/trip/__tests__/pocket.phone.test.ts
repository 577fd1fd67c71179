import { device } from '@/testing/fakeMmkv';
import { phone } from '@/testing/fakePhone';
import { approach, fixAt, launch, sealedCapsule, START_MS } from '@/testing/tripFixtures';

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const notified = () => phone.felt.flatMap(({ content }) => content?.title ?? []);
let app;

function relaunch() {
  phone.kill();
  app = launch();
}

async function reopen() {
  relaunch();
  phone.setAppState('active');
  app.resumeTrip();
  await wait();
}

/** Starts a trip, locks the phone, and moves the clock past every fix that a test delivers. */
async function pocketATrip() {
  jest.useFakeTimers({ now: START_MS });
  device.reset();
  phone.reset();
  relaunch();
  app.capsules.write('capsule', sealedCapsule());
  await app.startTrip('capsule');
  await wait();
  phone.setAppState('background');
  jest.setSystemTime(START_MS + 86_400_000);
}

beforeEach(pocketATrip);

test('the tap comes as one nameless notification', async () => {
  await phone.deliver(fixAt(1, 200));
  await phone.deliver(fixAt(50, 140));
  expect(phone.felt).toMatchObject([{ by: 'notification', content: { title: "You're close" } }]);
  expect(JSON.stringify([phone.felt, [...phone.registrations]])).not.toMatch(/Quillwort|bakery/i);
});

test('a start with no screen gives exactly one notification, however often it happens', async () => {
  for (let starts = 0; starts < 3; starts++) {
    relaunch();
    await phone.deliver(fixAt(1, 200), fixAt(50, 140), fixAt(51 + starts, 140));
  }
  expect(notified()).toEqual(["You're close"]);
  expect(phone.running()).toEqual(['task']);
});

test('a late arrival with no screen is dated by its fix, counted, and stops the task', async () => {
  relaunch();
  await phone.deliver(...approach(0, 200, 200));
  expect(notified()).toEqual(["You've arrived"]);
  expect(app.visits.list()[0].trip.endedAt).toBe(new Date(START_MS + 125_000).toISOString());
  expect(phone.running()).toEqual([]);
});

test('a second delivery does not stop the task before the arrival has been felt', async () => {
  const feltAtStop = [];
  const { registrations } = phone;
  registrations.delete = (name) => {
    feltAtStop.push(...notified());
    return Map.prototype.delete.call(registrations, name);
  };
  await Promise.all([phone.deliver(fixAt(1, 30), fixAt(2, 30)), phone.deliver(fixAt(3, 30))]);
  expect(feltAtStop).toEqual(["You've arrived"]);
});

test('a late batch that ends on a wild fix is not believed for being late', async () => {
  await phone.deliver(...approach(0, 900, 20), fixAt(20, 140));
  await wait(3000);
  await phone.deliver(...approach(21, 873, 5));
  await wait(20_000);
  expect(phone.felt).toEqual([]);
});

test('a passing error from the system does not end the trip', async () => {
  const [task] = phone.tasks.values();
  await task({ data: null, error: { code: 0, message: 'Location unknown' } });
  await phone.deliver(fixAt(1, 140));
  expect(notified()).toEqual(["You're close"]);
});

test('reopening after the tap gives no second tap', async () => {
  await phone.deliver(fixAt(1, 140));
  await reopen();
  expect(app.guidance()).toMatchObject({ close: true, signal: 'waiting', cue: null });
  await phone.deliver(fixAt(60, 200), fixAt(120, 140));
  expect(phone.felt).toHaveLength(1);
});

test('killed after 50 fixes and rebooted, the trip, its route and its start carry on', async () => {
  const fixes = approach(0, 900, 100);
  await phone.deliver(...fixes.slice(0, 50));
  const before = app.activeCapsule().trip;
  phone.registrations.clear();
  await reopen();
  expect(app.activeCapsule().trip).toEqual(before);
  expect(phone.running()).toEqual(['watch', 'task']);

  await phone.deliver(...fixes.slice(50));
  expect(app.activeCapsule().trip.distanceM).toBeCloseTo(128.7, 0);
  expect(app.readRoute(before.id)).toHaveLength(9);
});

test('killed at any write, the route ends whole, with no second cue and one count', async () => {
  const fixes = [200, 170, 140, 110, 60, 30, 30].map((awayM, i) => fixAt(20 * i, awayM));
  const deliverAll = async () => {
    for (const fix of fixes) await phone.deliver(fix);
  };

  let writes = 0;
  for (let wasKilled = true; wasKilled; writes++) {
    await pocketATrip();
    phone.diesWithDisk = true;
    device.writesLeft = writes;
    for (const fix of fixes) if (device.writesLeft >= 0) await phone.deliver(fix);
    wasKilled = device.writesLeft < 0;

    device.writesLeft = Infinity;
    await reopen();
    phone.setAppState('background');
    await deliverAll();

    const [visit, ...others] = app.visits.list();
    expect([others, app.kindProgress.read('bakery').count]).toEqual([[], 1]);
    expect(app.readRoute(visit.trip.id).map(({ t }) => Date.parse(t))).toEqual(
      fixes.map(({ t }) => t),
    );
    expect(notified()).toEqual([...new Set(notified())]);
    expect(phone.running()).toEqual([]);
  }
  expect(writes).toBeGreaterThan(2 * fixes.length);
});

test('unreadable engine state costs neither the trip nor a second tap', async () => {
  await phone.deliver(fixAt(1, 140));
  const capsule = app.activeCapsule();
  app.capsules.write('capsule', { ...capsule, trip: { ...capsule.trip, progress: 'torn' } });
  relaunch();
  await phone.deliver(fixAt(2, 140));
  await phone.deliver(fixAt(100, 30), fixAt(101, 30));
  expect(notified()).toEqual(["You're close", "You've arrived"]);
});

test('a store that reads as empty before the first unlock does not stop the trip', async () => {
  const { files } = device;
  device.files = new Map();
  relaunch();
  app.resumeTrip();
  await phone.deliver(fixAt(1, 200));
  device.files = files;
  await phone.deliver(fixAt(50, 140));
  expect(notified()).toEqual(["You're close"]);
});

test.each([
  ['its next delivery', () => phone.deliver(fixAt(1, 200))],
  ['the next launch', reopen],
])('a task that outlived its trip is stopped at %s', async (_, event) => {
  app.capsules.remove('capsule');
  relaunch();
  await event();
  expect(phone.running()).toEqual([]);
});

test('a fix costs as many bytes in the third hour as in the first quarter of one', async () => {
  const fixes = approach(0, 20_000, 10_800);
  async function bytesFor(part) {
    const before = device.bytesWritten;
    for (const fix of part) await phone.deliver(fix);
    return device.bytesWritten - before;
  }
  const early = await bytesFor(fixes.slice(0, 900));
  await phone.deliver(...fixes.slice(900, -900));
  expect((await bytesFor(fixes.slice(-900))) / early).toBeCloseTo(1, 1);
});
