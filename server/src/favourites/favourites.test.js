import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openTestShop} from '../testing/testShop.js';

test("a guest's favourites merge with the account's, without repeats or unknown products", async t => {
  const shop = await openTestShop(t);
  await shop.product({id: 'first'});
  await shop.product({id: 'second'});
  const mona = await shop.customer();
  const idsIn = async call =>
    (await call).items.map(({productId}) => productId);
  await mona.put('/favourites/first');
  assert.deepEqual(
    await idsIn(
      mona.post('/favourites/merge', {
        productIds: ['first', 'second', 'second', 'gone'],
      }),
    ),
    ['second', 'first'],
  );
  assert.deepEqual(
    await idsIn(mona.post('/favourites/merge', {productIds: []})),
    ['second', 'first'],
  );
  assert.deepEqual(await idsIn(mona.delete('/favourites/second')), ['first']);
  assert.deepEqual(await idsIn(shop.staff.delete('/favourites/first')), []);
  assert.deepEqual(await idsIn(mona.get('/favourites')), ['first']);
});
