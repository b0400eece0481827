import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openTestShop} from '../src/testing/testShop.js';
import {DEMO_PRODUCTS} from './catalogue.js';
import {DEMO_REVIEWS} from './reviews.js';
import {seedDemo} from './seed.js';

const withoutPhotos = {photosOf: () => []};

test('an interrupted seeding carries on, and adds nothing twice', async t => {
  const shop = await openTestShop(t, {kind: 'demo'});
  const interrupted = product =>
    product === DEMO_PRODUCTS[10]
      ? Promise.reject(new Error('interrupted'))
      : [];
  await assert.rejects(seedDemo(shop, {photosOf: interrupted}), /interrupted/);
  await Promise.all([
    seedDemo(shop, withoutPhotos),
    seedDemo(shop, withoutPhotos),
  ]);
  const {items} = await shop.guest.get('/products');
  assert.deepEqual(
    items.map(({id}) => id),
    DEMO_PRODUCTS.map(({id}) => id),
  );
  assert.equal(
    items.reduce((sum, {ratingCount}) => sum + ratingCount, 0),
    DEMO_REVIEWS.length,
  );
});

test('demo content never enters a real shop', async t => {
  await assert.rejects(
    seedDemo(await openTestShop(t), withoutPhotos),
    /real shop/,
  );
});
