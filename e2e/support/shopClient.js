import {randomUUID} from 'node:crypto';
import {ORDER_PATH} from '@fragrance-shop/rules';

export const CAIRO_ADDRESS = {
  recipient: 'Mona Adel',
  phone: '+201001234567',
  governorate: 'EG-C',
  city: 'Zamalek',
  street: '12 Brazil Street',
};

/** One 50 ml Nile Dusk from the demo catalogue, at 800 EGP. */
export const BOTTLE = {type: 'product', refId: 'nile-dusk', sizeMl: 50, qty: 1};

/** Sets a scene through the shop's own routes. `as` is a `{token}`; a refusal throws. */
export function shopClient(url) {
  async function call(method, path, body, as, headers) {
    const reply = await fetch(url + path, {
      method,
      body: body ? JSON.stringify(body) : undefined,
      headers: {
        ...(body && {'content-type': 'application/json'}),
        ...(as && {authorization: `Bearer ${as.token}`}),
        ...headers,
      },
    });
    const text = await reply.text();
    if (!reply.ok) {
      throw new Error(`${method} ${path}: ${reply.status} ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  return {
    url,
    call,
    get: (path, as) => call('GET', path, undefined, as),
    async signUp({name = 'Mona Adel', email = 'mona@example.com'} = {}) {
      const password = 'jasmine by night';
      const body = {name, email, password};
      return {...(await call('POST', '/auth/signup', body)), password};
    },
    async placeOrder(customer, {items = [BOTTLE], points} = {}) {
      const address = CAIRO_ADDRESS;
      const cart = {items, points, governorate: address.governorate};
      const {total} = await call('POST', '/orders/quote', cart, customer);
      const order = {items, points, address, expectedTotal: total};
      return call('POST', '/orders', order, customer, {
        'idempotency-key': randomUUID(),
      });
    },
    /** Takes an order through each step up to `status`, or straight to cancelled or returned. */
    async moveOrder(order, status, staff) {
      const steps = ORDER_PATH.slice(
        ORDER_PATH.indexOf(order.status) + 1,
        ORDER_PATH.indexOf(status) + 1,
      );
      let moved;
      for (const step of steps.length ? steps : [status]) {
        const path = `/orders/${order.id}/status`;
        moved = await call('PATCH', path, {status: step}, staff);
      }
      return moved;
    },
  };
}
