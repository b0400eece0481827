import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ORDER_PATH} from '@fragrance-shop/rules';
import {outcomes, refused} from '../testing/client.js';
import {bottle} from '../testing/samples.js';
import {openTestShop} from '../testing/testShop.js';

async function shopWithOrder(t, points = 0) {
  const shop = await openTestShop(t);
  const mona = await shop.customer({points});
  const items = [bottle(await shop.product())];
  return {
    shop,
    staff: shop.staff,
    mona,
    items,
    order: await mona.buy(items, {points}),
  };
}

test('"delivered" arriving twice earns once and is recorded once, with its time', async t => {
  const {shop, staff, mona, order} = await shopWithOrder(t);
  await shop.advance(order, 'out_for_delivery');
  assert.equal(await mona.balance(), 0);
  shop.setTime('2027-03-12T09:00:00Z');
  const deliver = () => staff.setStatus(order, 'delivered', 'out_for_delivery');
  const [delivered, repeat] = await Promise.all([deliver(), deliver()]);
  assert.deepEqual(repeat, delivered);
  assert.deepEqual(
    delivered.history.map(({status}) => status),
    ORDER_PATH,
  );
  assert.equal(delivered.history.at(-1).at, '2027-03-12T09:00:00.000Z');
  assert.deepEqual(await mona.ledger(), [['purchase', 80]]);
});

test('a return gives back what was spent and takes back what was earned', async t => {
  const {shop, staff, mona, order} = await shopWithOrder(t, 500);
  await staff.setStatus(await shop.advance(order), 'returned');
  assert.deepEqual((await mona.ledger()).slice(1), [
    ['redeem', -500],
    ['purchase', 80],
    ['reversal', 500],
    ['reversal', -80],
  ]);
  assert.equal(await mona.balance(), 500);
});

test('a return can take the balance below zero, where nothing can be spent', async t => {
  const {shop, staff, items} = await shopWithOrder(t);
  const omar = await shop.customer({points: 40});
  const order = await shop.advance(await omar.buy(items));
  await omar.buy(items, {points: 100});
  await staff.setStatus(order, 'returned');
  assert.equal(await omar.balance(), -60);
  assert.equal((await omar.buy(items, {points: 100})).pointsUsed, 0);
});

test('customer and staff cancelling together give the points back once', async t => {
  const {staff, mona, order} = await shopWithOrder(t, 300);
  await Promise.all(
    [mona, staff].map(client => client.setStatus(order, 'cancelled')),
  );
  assert.deepEqual((await mona.ledger()).slice(1), [
    ['redeem', -300],
    ['reversal', 300],
  ]);
  await refused(
    staff.setStatus(order, 'confirmed'),
    409,
    'status_not_allowed',
    'status',
  );
});

test('steps outside the table, or from a stale status, are refused', async t => {
  const {shop, staff, mona, order} = await shopWithOrder(t);
  await refused(mona.setStatus(order, 'confirmed'), 403, 'forbidden');
  await refused(
    staff.setStatus(order, 'shipped'),
    409,
    'status_not_allowed',
    'status',
  );
  const preparing = await shop.advance(order, 'preparing');
  await refused(
    mona.setStatus(order, 'cancelled'),
    409,
    'cancel_too_late',
    'status',
  );
  await refused(
    staff.setStatus(order, 'cancelled', 'placed'),
    409,
    'status_stale',
    'status',
  );
  await shop.advance(preparing, 'shipped');
  for (const status of ['cancelled', 'returned']) {
    await refused(
      staff.setStatus(order, status),
      409,
      'status_not_allowed',
      'status',
    );
  }
});

test('of a cancellation and a step forward made together, one wins', async t => {
  const {shop, staff, mona, order} = await shopWithOrder(t);
  await shop.advance(order, 'confirmed');
  assert.deepEqual(
    await outcomes([
      mona.setStatus(order, 'cancelled', 'confirmed'),
      staff.setStatus(order, 'preparing', 'confirmed'),
    ]),
    ['ok', 'status_stale'],
  );
});
