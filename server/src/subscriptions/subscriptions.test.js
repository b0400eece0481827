import assert from 'node:assert/strict';
import {test} from 'node:test';
import {refused} from '../testing/client.js';
import {ADDRESS} from '../testing/samples.js';
import {openTestShop} from '../testing/testShop.js';
import {runSubscriptionJob, startSubscriptionJob} from './job.js';

const log = {error: ({err}) => assert.fail(err)};

async function subscribe(shop, deliveryDay = 15) {
  const client = await shop.customer();
  const address = await client.post('/addresses', ADDRESS);
  const plan = {families: ['oriental'], deliveryDay, addressId: address.id};
  return {...client, plan, started: await client.put('/subscription', plan)};
}

// The clock starts on 10 March 2027.
async function shopWithSubscriber(t) {
  const shop = await openTestShop(t);
  const mona = await subscribe(shop);
  return {
    shop,
    mona,
    runAt(time) {
      shop.setTime(time);
      return runSubscriptionJob(shop, log);
    },
    sent: async () =>
      (await mona.get('/orders')).items
        .map(order => order.items[0].refId)
        .reverse(),
    nextDate: async () => (await mona.get('/subscription')).nextShipDate,
  };
}

test('the first order is on the next chosen day after today', async t => {
  const shop = await openTestShop(t);
  assert.equal(await shop.staff.get('/subscription'), null);
  assert.equal((await subscribe(shop, 11)).started.nextShipDate, '2027-03-11');
  assert.equal((await subscribe(shop, 10)).started.nextShipDate, '2027-04-10');
  shop.setTime('2027-12-31T22:30:00Z');
  assert.equal((await subscribe(shop, 1)).started.nextShipDate, '2028-02-01');
  const listed = await shop.staff.getAll('/admin/subscriptions?limit=1');
  assert.deepEqual(
    listed.map(({deliveryDay}) => deliveryDay),
    [11, 10, 1],
  );
});

test('two servers and a restart make one order, at the frozen price and the fee of the day', async t => {
  const {shop, mona, nextDate} = await shopWithSubscriber(t);
  await shop.product();
  const {deliveryFeesEGP} = await shop.guest.get('/config');
  await shop.staff.patch('/admin/settings', {
    subscriptionPriceEGP: 999,
    deliveryFeesEGP: {...deliveryFeesEGP, 'EG-C': 75},
  });
  shop.setTime('2027-03-15T08:00:00Z');
  await Promise.all(
    [shop, await shop.anotherServer()].map(server =>
      runSubscriptionJob(server, log),
    ),
  );
  await startSubscriptionJob(await shop.anotherServer(), log)();
  const {items} = await mona.get('/orders');
  assert.deepEqual(
    items.map(order => [order.total, order.payment, order.subscriptionId]),
    [[675, 'cod', mona.started.id]],
  );
  assert.equal(await nextDate(), '2027-04-15');
});

test("the day begins at Cairo's midnight, in summer time too", async t => {
  const {shop, runAt, sent} = await shopWithSubscriber(t);
  await shop.product();
  for (const [time, count] of [
    ['2027-03-14T21:30Z', 0],
    ['2027-03-14T22:00Z', 1],
    ['2027-06-15T10:00Z', 2],
    ['2027-07-14T20:59Z', 2],
    ['2027-07-14T21:30Z', 3],
  ]) {
    await runAt(time);
    assert.equal((await sent()).length, count, time);
  }
});

test('a month has one order, after downtime, a new day or a fresh start alike', async t => {
  const {shop, mona, runAt, sent, nextDate} = await shopWithSubscriber(t);
  await shop.product();
  await runAt('2027-06-02T10:00Z');
  await runAt('2027-06-15T10:00Z');
  assert.deepEqual(
    [(await sent()).length, await nextDate()],
    [1, '2027-07-15'],
  );
  assert.equal(
    (await mona.put('/subscription', {deliveryDay: 20})).nextShipDate,
    '2027-07-20',
  );
  await mona.put('/subscription', {status: 'cancelled'});
  assert.equal(
    (await mona.put('/subscription', {...mona.plan, deliveryDay: 28}))
      .nextShipDate,
    '2027-07-28',
  );
});

test('paused and cancelled subscriptions send nothing, and resuming does not catch up', async t => {
  const {shop, mona, runAt, sent} = await shopWithSubscriber(t);
  await shop.product();
  const removeAddress = () => mona.delete(`/addresses/${mona.plan.addressId}`);
  await mona.put('/subscription', {status: 'paused'});
  await runAt('2027-04-20T10:00Z');
  assert.equal(
    (await shop.staff.get('/admin/subscriptions?view=paused')).items[0]
      .customerName,
    'Mona Adel',
  );
  await refused(removeAddress(), 409, 'address_in_use');
  assert.equal(
    (await mona.put('/subscription', {status: 'active'})).nextShipDate,
    '2027-05-15',
  );
  await mona.put('/subscription', {status: 'cancelled'});
  await runAt('2027-05-15T10:00Z');
  assert.deepEqual(await sent(), []);
  await refused(
    mona.put('/subscription', {status: 'active'}),
    409,
    'subscription_missing',
  );
  await removeAddress();
});

test('it sends what fits the plan: never sent first, then least recently sent', async t => {
  const {shop, runAt, sent} = await shopWithSubscriber(t);
  for (const unfit of [
    {family: 'woody'},
    {active: false},
    {sizes: [{ml: 30, priceEGP: 500}]},
    {sizes: [{ml: 50, priceEGP: 901}]},
  ]) {
    await shop.product(unfit);
  }
  await shop.product({id: 'first'});
  await shop.product({id: 'second'});
  for (const month of ['03', '04', '05']) {
    await runAt(`2027-${month}-15T10:00Z`);
  }
  await shop.product({id: 'new'});
  await runAt('2027-06-15T10:00Z');
  await runAt('2027-07-15T10:00Z');
  assert.deepEqual(await sent(), ['first', 'second', 'first', 'new', 'second']);
});

test('with nothing to send, staff see why and may skip or retry', async t => {
  const {shop, mona, runAt, sent} = await shopWithSubscriber(t);
  const failed = async () =>
    (await shop.staff.get('/admin/subscriptions?view=failed')).items.map(
      ({problem}) => problem,
    );
  const act = action =>
    shop.staff.post(`/admin/subscriptions/${mona.started.id}/${action}`);
  await runAt('2027-03-15T10:00Z');
  assert.deepEqual(await failed(), [
    {code: 'no_product_to_send', date: '2027-03-15'},
  ]);
  await refused(act('retry'), 409, 'no_product_to_send');
  assert.equal((await act('skip')).nextShipDate, '2027-04-15');
  await runAt('2027-04-15T10:00Z');
  await shop.product({id: 'late'});
  await act('retry');
  await refused(act('retry'), 409, 'shipment_not_waiting');
  assert.deepEqual([await sent(), await failed()], [['late'], []]);
});

test("a bad plan, or another customer's address, leaves the old state", async t => {
  const {shop, mona} = await shopWithSubscriber(t);
  const theirs = await shop.staff.post('/addresses', ADDRESS);
  await refused(
    mona.put('/subscription', {addressId: theirs.id}),
    400,
    'address_required',
    'addressId',
  );
  await refused(
    mona.put('/subscription', {deliveryDay: 29}),
    400,
    'delivery_day_range',
    'deliveryDay',
  );
  await refused(
    mona.put('/subscription', {families: []}),
    400,
    'families_required',
    'families',
  );
  assert.deepEqual(await mona.get('/subscription'), mona.started);
});
