import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as letChangesRun} from 'node:timers/promises';
import {refused, times} from '../testing/client.js';
import {ADDRESS, customScent} from '../testing/samples.js';
import {openTestShop} from '../testing/testShop.js';

const numbers = orders => orders.map(({number}) => number);
const buyMany = (client, count) =>
  Promise.all(times(count, () => client.buy([customScent()])));

test("the list is the caller's own, newest first, in pages", async t => {
  const shop = await openTestShop(t);
  const mona = await shop.customer();
  await buyMany(mona, 5);
  assert.deepEqual(
    numbers(await mona.getAll('/orders?limit=2')),
    [10005, 10004, 10003, 10002, 10001],
  );
  assert.deepEqual((await shop.staff.get('/orders')).items, []);
});

test('the poll reports each change once, though the clock stands still or goes back', async t => {
  const shop = await openTestShop(t);
  const mona = await shop.customer();
  const [order] = await buyMany(mona, 1);
  let {asOf} = await mona.get('/orders');
  const poll = async () => {
    const reply = await mona.get(`/orders?changedSince=${asOf}`);
    asOf = reply.asOf;
    return reply.items.map(({status}) => status);
  };
  assert.deepEqual(await poll(), []);
  await shop.staff.setStatus(order, 'confirmed');
  assert.deepEqual(await poll(), ['confirmed']);
  shop.setTime('2027-03-09T10:00:00Z');
  await shop.staff.setStatus(order, 'preparing');
  assert.deepEqual([await poll(), await poll()], [['preparing'], []]);
});

test('polling while many orders change misses none', async t => {
  const shop = await openTestShop(t);
  const mona = await shop.customer();
  const orders = await buyMany(mona, 25);
  let {asOf} = await mona.get('/orders');
  let finished = false;
  const changes = Promise.all(
    orders.map(order => shop.staff.setStatus(order, 'confirmed')),
  ).finally(() => {
    finished = true;
  });
  const seen = [];
  for (let more = true; more;) {
    await letChangesRun();
    const wasFinished = finished;
    const reply = await mona.get(`/orders?limit=4&changedSince=${asOf}`);
    seen.push(...reply.items);
    asOf = reply.asOf;
    more = !wasFinished || Boolean(reply.next);
  }
  await changes;
  assert.deepEqual(numbers(seen).sort(), numbers(orders).sort());
});

test('the board counts each status, puts the oldest open order first and searches', async t => {
  const shop = await openTestShop(t);
  const mona = await shop.customer();
  for (const order of await buyMany(mona, 2)) {
    await mona.setStatus(order, 'cancelled');
  }
  await buyMany(mona, 2);
  await mona.buy([customScent()], {
    address: {...ADDRESS, phone: '01551234567'},
  });
  const board = async query =>
    numbers(
      await shop.staff.getAll(
        `/admin/orders?limit=2&${new URLSearchParams(query)}`,
      ),
    );
  assert.deepEqual(await board({status: 'placed'}), [10003, 10004, 10005]);
  assert.deepEqual(await board({status: 'cancelled'}), [10002, 10001]);
  assert.deepEqual(await board({status: 'placed', q: '#١٠٠٠٢'}), [10002]);
  assert.deepEqual(await board({q: '0155 123 4567'}), [10005]);
  await refused(board({q: "%' or 1=1"}), 400, 'order_search_invalid', 'q');
  const {counts} = await shop.staff.get('/admin/orders');
  assert.deepEqual(
    [counts.placed, counts.cancelled, counts.shipped],
    [3, 2, 0],
  );
});
