import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readdirSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {sql} from 'kysely';
import {addStaff} from '../accounts/staff.js';
import {refused} from '../testing/client.js';
import {
  bottle,
  CONSULTATION,
  customScent,
  PASSWORD,
} from '../testing/samples.js';
import {ON_POSTGRES} from '../testing/testDatabase.js';
import {openTestShop} from '../testing/testShop.js';

const account = {
  name: 'Mona Test',
  email: 'mona.test@example.com',
  phone: '+201001234567',
};
const address = {
  recipient: account.name,
  phone: account.phone,
  governorate: 'EG-LX',
  city: 'Karnak Village',
  street: '7 Secret Lane',
  notes: 'Blue door',
};
const PERSONAL = [
  'Mona',
  account.email,
  '1001234567',
  'Karnak Village',
  'Secret Lane',
  'Blue door',
  'My Own Name',
  'No cloves',
  'Unpublished words',
];

/** The personal words still held: in any row on PostgreSQL, in any byte of the files on SQLite. */
async function wordsStored({db, location}) {
  let stored;
  if (ON_POSTGRES) {
    const {rows} =
      await sql`select schema_to_xml(current_schema(), false, false, '') as everything`.execute(
        db,
      );
    stored = rows[0].everything;
  } else {
    const folder = dirname(location.file);
    stored = Buffer.concat(
      readdirSync(folder).map(file => readFileSync(join(folder, file))),
    );
  }
  return PERSONAL.filter(word => stored.includes(word));
}

test('deletion erases everything personal, and keeps amounts, recipes and published reviews', async t => {
  const shop = await openTestShop(t, {onDisk: true});
  const [liked, other] = [await shop.product(), await shop.product()];
  const mona = await shop.customer(account);
  const saved = await mona.post('/addresses', address);
  const delivered = await shop.advance(
    await mona.buy(
      [customScent({name: 'My Own Name'}), bottle(liked), bottle(other)],
      {address},
    ),
  );
  const confirmed = await shop.advance(
    await mona.buy([bottle(liked)], {address, points: 100}),
    'confirmed',
  );
  const review = await mona.post('/reviews', {
    productId: liked.id,
    rating: 4,
    text: 'Lovely',
  });
  await shop.staff.patch(`/reviews/${review.id}`, {status: 'published'});
  await mona.post('/reviews', {
    productId: other.id,
    rating: 1,
    text: 'Unpublished words',
  });
  await mona.post('/consultations', {
    ...CONSULTATION,
    notesToAvoid: 'No cloves',
  });
  await mona.put('/subscription', {
    families: ['woody'],
    deliveryDay: 5,
    addressId: saved.id,
  });
  await mona.put(`/favourites/${liked.id}`);
  await mona.post('/devices', {token: 'phone', platform: 'ios'});
  await shop.staff.post('/admin/reset-codes', account);
  assert.deepEqual(await wordsStored(shop), PERSONAL);

  await mona.delete('/me', undefined, {'content-type': 'application/json'});

  assert.deepEqual(await wordsStored(shop), []);
  await refused(mona.get('/me'), 401, 'unauthenticated');
  for (const table of [
    'addresses',
    'favourites',
    'deviceTokens',
    'pointsEntries',
    'consultations',
    'resetCodes',
  ]) {
    assert.deepEqual(
      await shop.db.selectFrom(table).selectAll().execute(),
      [],
      table,
    );
  }
  const kept = await shop.staff.get(`/orders/${delivered.id}`);
  assert.deepEqual(
    [kept.total, kept.addressSnapshot.governorate, kept.items[0].notes],
    [delivered.total, 'EG-LX', delivered.items[0].notes],
  );
  assert.equal(
    (await shop.staff.get(`/orders/${confirmed.id}`)).status,
    'cancelled',
  );
  assert.deepEqual((await shop.staff.get('/admin/subscriptions')).items, []);
  const {items} = await shop.guest.get(`/products/${liked.id}/reviews`);
  assert.deepEqual(
    items.map(({authorName, text}) => [authorName, text]),
    [[null, 'Lovely']],
  );
  assert.notEqual((await shop.customer(account)).user.id, mona.user.id);
});

test('an order on its way keeps its address until it closes, and then earns nothing', async t => {
  const shop = await openTestShop(t, {onDisk: true});
  const mona = await shop.customer(account);
  const order = await shop.advance(
    await mona.buy([customScent({name: 'My Own Name'})], {address}),
    'shipped',
  );
  await mona.delete('/me');
  const onItsWay = await shop.staff.get(`/orders/${order.id}`);
  assert.deepEqual(
    [onItsWay.addressSnapshot, onItsWay.items[0].name],
    [address, null],
  );
  await shop.advance(order);
  assert.deepEqual(await wordsStored(shop), []);
  assert.deepEqual(
    await shop.db.selectFrom('pointsEntries').selectAll().execute(),
    [],
  );
});

test('requests that race with deletion leave nothing behind', async t => {
  const shop = await openTestShop(t, {onDisk: true});
  const mona = await shop.customer(account);
  const results = await Promise.allSettled([
    mona.post('/addresses', address),
    mona.delete('/me'),
    mona.buy([customScent()], {address}),
    mona.post('/consultations', CONSULTATION),
    mona.post('/me/password', {
      currentPassword: PASSWORD,
      newPassword: PASSWORD,
    }),
  ]);
  assert.ok(results.every(({reason}) => !reason || reason.status < 500));
  assert.deepEqual(await wordsStored(shop), []);
});

test('the last staff account cannot be deleted', async t => {
  const shop = await openTestShop(t);
  await refused(shop.staff.delete('/me'), 409, 'last_staff');
  await addStaff(shop, {
    email: 'second@example.com',
    name: 'Second',
    password: PASSWORD,
  });
  assert.deepEqual(await shop.staff.delete('/me'), {});
});
