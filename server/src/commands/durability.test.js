import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ORDER_PATH} from '@fragrance-shop/rules';
import {times} from '../testing/client.js';
import {bottle, customScent} from '../testing/samples.js';
import {newDatabaseLocation} from '../testing/testDatabase.js';
import {clientAt, openTradingShop, testSandbox} from './testing/cliProcess.js';

const BUYERS = 8;
const ORDERS_BEFORE_THE_KILL = 30;
const POINTS_AN_ORDER = 100;

async function sandboxOnTestDatabase(t) {
  const {location, remove} = await newDatabaseLocation();
  const sandbox = testSandbox(t, {env: {DATABASE_URL: location.url}});
  t.after(remove);
  return sandbox;
}

test('an order and its sign-in outlive a restart', async t => {
  const sandbox = await sandboxOnTestDatabase(t);
  const {server, product, customer} = await openTradingShop(sandbox);
  const order = await customer.buy([bottle(product)]);
  assert.equal((await server.stop()).code, 0);

  const {url} = await sandbox.start('serve');
  assert.deepEqual((await clientAt(url, customer).get('/orders')).items, [
    order,
  ]);
});

test('kill -9 among concurrent orders loses none that was acknowledged and halves none', async t => {
  const sandbox = await sandboxOnTestDatabase(t);
  const {server, staff, product, customer} = await openTradingShop(sandbox);
  const earning = await customer.buy(
    times(10, () => bottle(product, {qty: 10})),
  );
  for (const status of ORDER_PATH.slice(1)) {
    await staff.setStatus(earning, status);
  }
  const startingPoints = await customer.balance();

  // Each order writes a row, a scent, a ledger entry, a balance and a count.
  const items = [bottle(product), customScent()];
  const cart = {items, points: POINTS_AN_ORDER, governorate: 'EG-C'};
  const {total} = await customer.post('/orders/quote', cart);
  const body = {items, points: POINTS_AN_ORDER, expectedTotal: total};
  const keys = [];
  const acknowledged = [];
  async function buyUntilKilled() {
    for (;;) {
      const key = `order-key-${keys.length}`;
      keys.push(key);
      acknowledged.push(await customer.place(body, key));
      if (acknowledged.length === ORDERS_BEFORE_THE_KILL) {
        await server.stop('SIGKILL');
      }
    }
  }
  await Promise.allSettled(times(BUYERS, buyUntilKilled));
  assert.ok(acknowledged.length >= ORDERS_BEFORE_THE_KILL);

  const {url} = await sandbox.start('serve');
  const returning = clientAt(url, customer);
  async function readWholeOrders() {
    const all = await returning.getAll('/orders?limit=100');
    const placed = all.filter(({id}) => id !== earning.id);
    const {counts} = await clientAt(url, staff).get('/admin/orders');
    assert.equal(counts.placed, placed.length);
    assert.equal((await returning.ledger()).length, all.length);
    assert.equal(
      await returning.balance(),
      startingPoints - placed.length * POINTS_AN_ORDER,
    );
    return placed;
  }

  const stored = await readWholeOrders();
  for (const order of acknowledged) {
    assert.deepEqual(
      stored.find(({id}) => id === order.id),
      order,
    );
  }

  // The phones whose replies were lost now retry.
  await Promise.all(keys.map(key => returning.place(body, key)));
  assert.equal((await readWholeOrders()).length, keys.length);
});
