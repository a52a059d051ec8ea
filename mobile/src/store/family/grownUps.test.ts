import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, NO_ENTITLEMENT, purchasePlan, purchasesAt } from '@space-visitors/domain';
import { Phone } from '../../../test/headless/phone';

test('Plus is never off for an instant at a renewal', async () => {
  const phone = new Phone();
  phone.plan = purchasePlan(NO_ENTITLEMENT, 'monthly', new Date(phone.time).toISOString());
  const app = await phone.launch();
  const changes = [];
  app.usePlus.subscribe((isPlus) => changes.push(isPlus));

  for (let month = 0; month < 2; month++) {
    app.checkPlus();
    phone.time = Date.parse(phone.plan.expiresAt);
    phone.plan = purchasesAt(phone.plan, phone.plan.expiresAt);
    app.checkPlus();
    await phone.wait();
    assert.equal(app.useEntitlement.getState().expiresAt, phone.plan.expiresAt);
  }
  assert.deepEqual(changes, []);
});

test('the pass ends after ten minutes under a sheet that never takes the app out of the foreground', async () => {
  const phone = new Phone();
  const app = await phone.launch();
  app.submitGateAnswer([12, 6], 72);
  await app.openOutside(async () => {});
  await phone.wait(20 * MINUTE_MS);
  void app.openOutside(() => new Promise(() => {}));
  await phone.wait(9 * MINUTE_MS);
  assert.equal(app.useHasPass.getState(), true);
  await phone.wait(MINUTE_MS);
  assert.equal(app.useHasPass.getState(), false);
});

test('the pass ends if the device slept for long with a sheet open', async () => {
  const phone = new Phone();
  const app = await phone.launch();
  app.submitGateAnswer([12, 6], 72);
  await app.openOutside(async () => (phone.time += 11 * MINUTE_MS));
  assert.equal(app.useHasPass.getState(), false);
});
