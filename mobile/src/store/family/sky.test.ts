import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, SAMPLE_VISITORS } from '@space-visitors/domain';
import format1 from '../../../test/fixtures/saveFormat1.json';
import { Phone } from '../../../test/headless/phone';
import { sample } from '../../../test/headless/possessions';

process.env.TZ = 'UTC';
const [fox, whale] = ['fox', 'whale'].map((animal) => ({ ...sample(animal), source: 'live' }));

/**
 * `phone.answer` makes the backend's reply from the healthy one, and `phone.asked` lists when it was asked.
 * `phone.later` has one visitor for each later day. With `phone.trueDate`, the backend refuses any other date.
 */
async function launchOnline(phone = new Phone()) {
  phone.asked = [];
  phone.visitors ??= [fox];
  phone.answer ??= (sky) => Response.json(sky);
  phone.fetch = async (url, { signal }) => {
    phone.asked.push(phone.time);
    const { visitors } = phone;
    const date = url.split('?date=')[1] ?? phone.trueDate;
    if (date !== (phone.trueDate ?? date)) return new Response('', { status: 400 });
    const coming = (phone.later ?? []).map((visitor, i) => ({
      date: addDays(date, i + 1),
      animals: [visitor.animal],
      visitors: [visitor],
    }));
    const day = { date, visitorIds: visitors.map(({ id }) => id), source: 'live' };
    const sky = { day: { ...day, fetchedAt: new Date(phone.time).toISOString() }, visitors, coming };
    return phone.answer(sky, signal);
  };
  await phone.launch();
  return phone;
}

function shown(phone) {
  const sky = phone.app.useSky.getState();
  return sky && { ids: sky.visitors.map(({ id }) => id), date: sky.date, badge: sky.isPractice };
}

const LIVE = { ids: [fox.id], date: '2027-01-06', badge: false };
const SAMPLE = { ids: SAMPLE_VISITORS.map(({ id }) => id), date: null, badge: true };

const stall = (_sky, signal) => new Promise((_, reject) => signal.addEventListener('abort', reject));
const FAULTS = {
  'is down': () => Promise.reject(new Error('refused')),
  'answers 503': () => new Response('', { status: 503 }),
  'never answers': stall,
  'sends a web page': () => new Response('<!doctype html>'),
  'sends nothing': () => new Response(''),
  'sends other JSON': () => Response.json({ visitors: 7 }),
  'sends a visitor of no size': (sky) => Response.json({ ...sky, visitors: [{ ...whale, diameterMinM: null }] }),
  'sends a visitor twice': (sky) => Response.json({ ...sky, visitors: [whale, whale] }),
  'sends another day’s sky': (sky) => Response.json({ ...sky, day: { ...sky.day, date: '2020-01-01' } }),
  'sends over 500 kB': (sky) => new Response(JSON.stringify(sky).padEnd(500_001)),
};

for (const [what, fault] of Object.entries(FAULTS)) {
  test(`while the backend ${what} for a week, the saved sky shows, catches work and retries back off`, async () => {
    const phone = await launchOnline();
    const savedSky = phone.disk.get('space-visitors/sky');
    phone.time += DAY_MS;
    phone.answer = fault;
    await launchOnline(phone);
    assert.deepEqual(shown(phone).ids, LIVE.ids);
    await phone.wait(8000);

    for (let day = 0; day < 7; day++) {
      assert.deepEqual(shown(phone), { ...LIVE, badge: true });
      await phone.child.catchVisitor(fox);
      assert.equal(phone.child.useCatch.getState().outcome.kind, day < 4 ? 'unlocked' : 'book-complete');
      await phone.wait(DAY_MS);
    }
    assert.equal(phone.disk.get('space-visitors/sky'), savedSky);
    const gaps = phone.asked.slice(1).map((at, i) => at - phone.asked[i]);
    gaps.forEach((gap, i) => assert.ok(gap >= Math.min(10_000 * 2 ** i, HOUR_MS / 2) - 1, `Retry ${i}: ${gap} ms`));

    phone.answer = (sky) => Response.json(sky);
    await phone.wait(HOUR_MS);
    assert.deepEqual(shown(phone), { ...LIVE, date: '2027-01-14' });
  });
}

test('with nothing saved, a silent backend gives the sample sky after 8 s', async () => {
  const phone = await launchOnline(Object.assign(new Phone(), { answer: stall }));
  await phone.wait(7999);
  assert.equal(shown(phone), null);
  await phone.wait(1);
  assert.deepEqual(shown(phone), SAMPLE);
});

test('Retry-After is obeyed, up to an hour', async () => {
  for (const [seconds, minutes] of [
    [600, 10],
    [999_999, 60],
  ]) {
    const answer = () => new Response('', { status: 503, headers: { 'retry-after': String(seconds) } });
    const phone = await launchOnline(Object.assign(new Phone(), { answer }));
    await phone.wait(minutes * MINUTE_MS);
    assert.deepEqual(phone.asked, [phone.time - minutes * MINUTE_MS, phone.time]);
  }
});

test('a sky is asked for again only after six hours, across restarts too', async () => {
  const phone = await launchOnline();
  await phone.wait(3 * HOUR_MS);
  assert.equal(phone.asked.length, 1);
  await launchOnline(phone);
  await phone.wait(3 * HOUR_MS);
  assert.deepEqual([phone.asked, shown(phone)], [[], LIVE]);
  await phone.wait(HOUR_MS);
  assert.equal(phone.asked.length, 1);
});

test('an empty day shows the sample sky, and the saved one is still there for the next failure', async () => {
  const phone = await launchOnline();
  phone.visitors = [];
  await phone.wait(DAY_MS);
  assert.deepEqual(shown(phone), SAMPLE);
  phone.answer = FAULTS['is down'];
  await phone.wait(DAY_MS);
  assert.deepEqual(shown(phone), { ...LIVE, badge: true });
});

const NEXT_DAY = { ids: [whale.id], date: '2027-01-07', badge: false };

test('a kept sky does not swap until every screen and finger lets go', async () => {
  const phone = await launchOnline();
  const release = phone.app.keepSky();
  phone.visitors = [whale];
  await phone.wait(DAY_MS);
  phone.app.holdSky('finger', true);
  release();
  assert.deepEqual(shown(phone), LIVE);
  phone.app.holdSky('finger', false);
  assert.deepEqual(shown(phone), NEXT_DAY);
});

test('a finger that is never reported lifted lets go 10 s after it last landed', async () => {
  const phone = await launchOnline();
  phone.app.holdSky('row', true);
  phone.visitors = [whale];
  phone.time += DAY_MS;
  await phone.app.refreshSky();
  await phone.wait(6000);
  phone.app.holdSky('row', true);
  await phone.wait(9999);
  assert.deepEqual(shown(phone), LIVE);
  await phone.wait(1);
  assert.deepEqual(shown(phone), NEXT_DAY);
});

test('with no network for a week, each launch brings that day’s own visitors', async () => {
  const later = ['mouse', 'bear', 'dino', 'tiger', 'rabbit', 'whale'].map(sample);
  const phone = await launchOnline(Object.assign(new Phone(), { later }));
  phone.answer = FAULTS['is down'];
  for (const [i, visitor] of [...later, whale].entries()) {
    phone.time += DAY_MS;
    await launchOnline(phone);
    assert.deepEqual(shown(phone), { ids: [visitor.id], date: addDays(LIVE.date, Math.min(i + 1, 6)), badge: true });
  }
});

test('while a slow refresh runs after midnight, yesterday’s sky is marked until today’s comes', async () => {
  const phone = await launchOnline();
  let arrive;
  phone.answer = (sky) => new Promise((resolve) => (arrive = () => resolve(Response.json(sky))));
  phone.visitors = [whale];
  phone.time += DAY_MS;
  void phone.app.refreshSky();
  await phone.wait(5000);
  assert.deepEqual([shown(phone), phone.app.useSky.getState().isAwaitingToday], [LIVE, true]);
  arrive();
  await phone.wait();
  assert.deepEqual([shown(phone), phone.app.useSky.getState().isAwaitingToday], [NEXT_DAY, false]);
});

test('a device three days out gets a live sky, asks no more often, and is cleared once corrected', async () => {
  const phone = await launchOnline(Object.assign(new Phone(), { trueDate: '2027-01-03' }));
  assert.deepEqual(shown(phone), LIVE);
  assert.equal(phone.app.useSavedSky.getState().wrongClock.date, LIVE.date);
  await launchOnline(phone);
  await phone.wait(5 * HOUR_MS);
  assert.deepEqual([phone.asked, shown(phone)], [[], LIVE]);

  phone.time -= 3 * DAY_MS;
  await phone.app.refreshSky();
  assert.deepEqual(shown(phone), { ...LIVE, date: '2027-01-03' });
  assert.equal(phone.app.useSavedSky.getState().wrongClock, undefined);
});

test('a sky saved by version 1.0 opens, with who is coming', async () => {
  const phone = Object.assign(new Phone(), { time: Date.parse('2026-12-01T10:00:00Z'), answer: FAULTS['is down'] });
  phone.disk.set('space-visitors/sky', format1['space-visitors/sky']);
  const { data } = JSON.parse(format1['space-visitors/sky']);
  const { visitors, coming } = (await launchOnline(phone)).app.useSky.getState();
  assert.deepEqual(visitors, data.visitors);
  assert.deepEqual(
    coming,
    data.coming.map((day) => ({ ...day, visitors: [] })),
  );
});

test('going offline shows the badge, and reconnecting asks at once', async () => {
  const phone = await launchOnline();
  phone.app.noteConnection(false);
  assert.deepEqual(shown(phone), { ...LIVE, badge: true });
  phone.time += DAY_MS;
  phone.app.noteConnection(true);
  await phone.wait();
  assert.deepEqual(shown(phone), { ...LIVE, date: '2027-01-07' });
});

test('an answer that arrives after midnight is followed at once by the new day’s', async () => {
  const phone = Object.assign(new Phone(), { time: Date.parse('2027-01-06T23:59:59Z') });
  phone.answer = (sky) => {
    phone.time += 2000;
    return Response.json(sky);
  };
  await launchOnline(phone);
  assert.deepEqual(shown(phone), { ...LIVE, date: '2027-01-07' });
});
