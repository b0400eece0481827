import assert from 'node:assert/strict';
import {test} from 'node:test';
import {clientOf} from './testing/client.js';
import {requestForEveryRoute, routesOf} from './testing/everyRoute.js';
import {openTestShop} from './testing/testShop.js';

test('every route answers a guest, another customer, the owner and staff as it should', async t => {
  const shop = await openTestShop(t);
  const {callers, requests} = await requestForEveryRoute(shop);
  assert.deepEqual(
    requests.map(({route}) => route).sort(),
    (await routesOf(shop)).sort(),
  );
  const forger = clientOf(shop.app, {token: 'made-up'});

  for (const {route, statuses, options} of requests) {
    if (statuses[0] === 401) {
      assert.equal((await forger.inject(options)).statusCode, 401, route);
    }
    const answered = [];
    for (const caller of callers) {
      answered.push((await caller.inject(options)).statusCode);
    }
    assert.deepEqual(answered, statuses, `${route} answered ${answered}`);
  }
});
