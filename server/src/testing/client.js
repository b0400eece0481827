import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {REFUSALS} from '@fragrance-shop/rules';
import {ADDRESS} from './samples.js';

/** Calls the real routes. Each method gives the reply's body, or throws with its `status` and `body`. */
export function clientOf(app, {token, user} = {}) {
  const inject = options =>
    app.inject({
      ...options,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...options.headers,
      },
    });

  const calling = method => async (url, payload, headers) => {
    const reply = await inject({method, url, payload, headers});
    if (reply.statusCode !== 200) {
      throw Object.assign(new Error(`${method} ${url}: ${reply.body}`), {
        status: reply.statusCode,
        body: reply.json(),
      });
    }
    return reply.json();
  };
  const [get, post, put, patch, remove] = [
    'GET',
    'POST',
    'PUT',
    'PATCH',
    'DELETE',
  ].map(calling);

  const place = (body, key = randomUUID()) =>
    post('/orders', {address: ADDRESS, ...body}, {'idempotency-key': key});

  return {
    token,
    user,
    inject,
    get,
    post,
    put,
    patch,
    delete: remove,
    place,
    /** Checks out as the app does: a quote, then the order at that total. */
    async buy(items, {points, address = ADDRESS} = {}) {
      const {total} = await post('/orders/quote', {
        items,
        points,
        governorate: address.governorate,
      });
      return place({items, points, address, expectedTotal: total});
    },
    setStatus: (order, status, from) =>
      patch(`/orders/${order.id}/status`, {status, from}),
    balance: async () => (await get('/points')).balance,
    /** The ledger as [reason, delta] pairs, oldest first. */
    ledger: async () =>
      (await get('/points?limit=100')).items
        .map(({reason, delta}) => [reason, delta])
        .reverse(),
    async getAll(url) {
      const items = [];
      let next;
      do {
        const page = await get(next ? `${url}&cursor=${next}` : url);
        items.push(...page.items);
        next = page.next;
      } while (next);
      return items;
    },
  };
}

export async function refused(call, status, code, field) {
  const error = await call.then(
    () => assert.fail(`Expected ${code}`),
    failure => failure,
  );
  assert.deepEqual(
    [error.status, error.body?.code, error.body?.field],
    [status, code, field],
    `Expected ${status} ${code} at ${field}. ${error.message}`,
  );
  assert.equal(error.body.message, REFUSALS[code]);
  return error.body;
}

/** What each of several simultaneous calls came to: 'ok' or a refusal code, sorted. */
export async function outcomes(calls) {
  const results = await Promise.allSettled(calls);
  return results.map(({reason}) => (reason ? reason.body.code : 'ok')).sort();
}

export const times = (count, make) =>
  Array.from({length: count}, (_, index) => make(index));
