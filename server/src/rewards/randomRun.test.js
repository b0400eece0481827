import assert from 'node:assert/strict';
import {test} from 'node:test';
import {nextStatuses, ORDER_STATUSES} from '@fragrance-shop/rules';
import fc from 'fast-check';
import {times} from '../testing/client.js';
import {bottle} from '../testing/samples.js';
import {openTestShop} from '../testing/testShop.js';

const sum = (rows, valueOf) =>
  rows.reduce((total, row) => total + valueOf(row), 0);
const pick = (list, roll) => list[roll % list.length];

function checkOrder(order, entries, buyer) {
  assert.equal(
    order.subtotal,
    sum(JSON.parse(order.items), line => line.unitPriceEGP * line.qty),
  );
  assert.equal(
    order.total,
    order.subtotal - order.discount + order.deliveryFee,
  );
  assert.equal(order.discount, order.pointsUsed / 10);
  assert.ok(
    order.discount <= order.subtotal / 2 && order.pointsUsed % 100 === 0,
  );
  if (['cancelled', 'returned'].includes(order.status)) {
    assert.equal(
      sum(entries, entry => entry.delta),
      0,
    );
  } else if (!buyer.deletedAt) {
    const earned =
      order.status === 'delivered' ? Math.floor(order.subtotal / 10) : 0;
    assert.equal(
      sum(
        entries.filter(entry => entry.reason !== 'referral'),
        entry => entry.delta,
      ),
      earned - order.pointsUsed,
    );
  }
}

async function checkBooks({db, staff}) {
  const [users, orders, entries] = await Promise.all(
    ['users', 'orders', 'pointsEntries'].map(table =>
      db.selectFrom(table).selectAll().execute(),
    ),
  );
  for (const user of users) {
    const own = entries.filter(entry => entry.userId === user.id);
    assert.equal(
      user.pointsBalance,
      sum(own, entry => entry.delta),
    );
    assert.ok(!user.deletedAt || own.length === 0);
    assert.ok(
      own.filter(entry => entry.reason === 'referral' && entry.delta === 100)
        .length <= 1,
    );
  }
  for (const order of orders) {
    checkOrder(
      order,
      entries.filter(entry => entry.orderId === order.id),
      users.find(user => user.id === order.userId),
    );
  }
  const {counts} = await staff.get('/admin/orders?limit=1');
  for (const status of ORDER_STATUSES) {
    assert.equal(
      counts[status],
      orders.filter(order => order.status === status).length,
    );
  }
  return entries;
}

for (const seed of [1, 2]) {
  test(`the books balance after every step of a random run (seed ${seed})`, async t => {
    const shop = await openTestShop(t);
    const product = await shop.product({sizes: [{ml: 50, priceEGP: 1237}]});
    const customers = await Promise.all(times(4, () => shop.customer()));
    const orders = [];

    const buy = async (who, roll) =>
      orders.push(
        await pick(customers, who).buy(
          [bottle(product, {qty: 1 + (roll % 3)})],
          {points: (roll % 7) * 100},
        ),
      );
    const onOrder = act => async (who, roll) =>
      orders.length > 0 &&
      act(await shop.staff.get(`/orders/${pick(orders, who).id}`), roll);
    const deliver = onOrder(
      order =>
        nextStatuses(order.status, 'staff').length > 0 && shop.advance(order),
    );
    const step = onOrder((order, roll) =>
      shop.staff.setStatus(
        order,
        pick([...nextStatuses(order.status, 'staff'), order.status], roll),
      ),
    );
    const refer = (who, roll) =>
      pick(customers, who).post('/referral', {
        code: pick(customers, roll).user.inviteCode,
      });
    const replaceCustomer = async (who, roll) => {
      await pick(customers, who).delete('/me');
      customers[who % customers.length] = await shop.customer({
        points: (roll % 4) * 150,
      });
      await refer(who, roll);
    };
    const actions = [
      buy,
      buy,
      buy,
      deliver,
      deliver,
      step,
      step,
      step,
      step,
      refer,
      replaceCustomer,
    ];

    const roll = fc.noBias(fc.nat(9999));
    const pairs = fc.sample(
      fc.tuple(...times(2, () => fc.tuple(roll, roll, roll))),
      {seed, numRuns: 120},
    );
    const reasonsSeen = new Set();
    for (const pair of pairs) {
      const results = await Promise.allSettled(
        pair.map(([action, ...rolls]) => pick(actions, action)(...rolls)),
      );
      for (const {reason} of results) {
        assert.ok(!reason || reason.status < 500, reason);
      }
      (await checkBooks(shop)).forEach(entry => reasonsSeen.add(entry.reason));
    }
    assert.deepEqual([...reasonsSeen].sort(), [
      'purchase',
      'redeem',
      'referral',
      'reversal',
    ]);
  });
}
