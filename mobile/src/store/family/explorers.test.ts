import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import fixture from '../../../test/fixtures/saveFormat1.json';
import { Phone } from '../../../test/headless/phone';
import { familyPossessions, possessions, sample } from '../../../test/headless/possessions';

const NOTHING = { chapters: [], heroes: [], follows: [], journal: [] };
const owning = (animal) => ({ ...NOTHING, chapters: [`${animal}-2`], heroes: [animal], journal: [sample(animal).id] });

async function twoChildren() {
  const phone = new Phone();
  const app = await phone.launch();
  await phone.child.catchVisitor(sample('fox'));
  phone.child.finishGuide();
  await app.addExplorer();
  await app.pickExplorer(2);
  await phone.child.catchVisitor(sample('tiger'));
  await phone.wait();
  return phone;
}

test('two children each get their own story on one day, and the last one picked plays after a restart', async () => {
  const phone = await twoChildren();
  await phone.launch();
  assert.deepEqual([phone.child.number, phone.child.usePreferences.getState().guideSeen], [2, false]);
  assert.deepEqual(await familyPossessions(phone), { 1: owning('fox'), 2: owning('tiger') });
});

test('there are never more than four explorers, or fewer than one', async () => {
  const app = await new Phone().launch();
  await Promise.all([1, 2, 3, 4, 5].map(app.addExplorer));
  assert.deepEqual(app.useExplorerList.getState().numbers, [1, 2, 3, 4]);
  await Promise.all([1, 2, 3, 4].map(app.removeExplorer));
  assert.deepEqual([app.useExplorerList.getState().numbers, app.useExplorer.getState().number], [[4], 4]);
});

for (const removed of [1, 2]) {
  test(`killed after any write of removing explorer ${removed}, the child is whole or gone, and the other whole`, async () => {
    const both = { 1: owning('fox'), 2: owning('tiger') };
    for (let writes = 1, wasKilled = true; wasKilled; writes++) {
      const phone = await twoChildren();
      phone.writesLeft = writes;
      void phone.app.removeExplorer(removed);
      await phone.wait();
      wasKilled = !phone.isRunning;
      await phone.launch();
      const left = await familyPossessions(phone);
      if (wasKilled && isDeepStrictEqual(left, both)) continue;
      assert.deepEqual(left, { [3 - removed]: both[3 - removed] });
      assert.ok(![...phone.disk.values()].join().includes(both[removed].journal[0]));
      await phone.app.addExplorer();
      assert.deepEqual(await familyPossessions(phone), { ...both, [removed]: NOTHING });
    }
  });
}

test('a child who takes the first picture after a format 1 explorer starts afresh, guide and all', async () => {
  const phone = Object.assign(new Phone(), { disk: new Map(Object.entries(fixture)) });
  const app = await phone.launch();
  await app.addExplorer();
  await app.removeExplorer(1);
  await app.addExplorer();
  await app.pickExplorer(1);
  await phone.launch();
  assert.deepEqual(await possessions(phone.child), NOTHING);
  assert.equal(phone.child.usePreferences.getState().guideSeen, false);
});

test('a lost list erases nobody: adding the explorer again finds their records', async () => {
  const phone = await twoChildren();
  for (const suffix of ['', '#copy']) phone.disk.set(`space-visitors/explorers${suffix}`, '{');
  await (await phone.launch()).addExplorer();
  assert.deepEqual(await familyPossessions(phone), { 1: owning('fox'), 2: owning('tiger') });
});

test('a child whose records cannot be read is not picked', async () => {
  const phone = await twoChildren();
  await phone.launch();
  phone.failsToRead = (key) => key === 'space-visitors/progress';
  await assert.rejects(phone.app.pickExplorer(1));
  assert.equal(phone.child.number, 2);
});

test('another tab’s pick leaves this tab’s child playing, and its removal of that child does not', async () => {
  const phone = await twoChildren();
  const otherTab = Object.assign(new Phone(), { disk: phone.disk });
  await (await otherTab.launch()).pickExplorer(1);
  await phone.app.save.reread('space-visitors/explorers');
  assert.equal(phone.child.number, 2);
  await otherTab.app.removeExplorer(2);
  await phone.app.save.reread('space-visitors/explorers');
  await phone.wait();
  assert.deepEqual(await possessions(phone.child), owning('fox'));
});
