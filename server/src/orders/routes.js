import {
  ORDER_STATUSES,
  orderSchema,
  quoteSchema,
  statusChangeSchema,
} from '@fragrance-shop/rules';
import {z} from 'zod';
import {findUser} from '../accounts/users.js';
import {readCatalogue} from '../catalogue/snapshot.js';
import {GUESTS_TOO, STAFF} from '../platform/authentication.js';
import {getVisibleRow} from '../platform/ownership.js';
import {pageQuery} from '../platform/paging.js';
import {idParams} from '../platform/requests.js';
import {write} from '../platform/write.js';
import {changeOrderStatus} from './changeStatus.js';
import {listChangedOrders, listOwnOrders, readBoard} from './lists.js';
import {placeOrder} from './placeOrder.js';
import {quoteItems} from './quote.js';
import {toOrder} from './rows.js';

const KEY_REFUSAL = {error: 'idempotency_key_required'};
const orderHeaders = z.looseObject({
  'idempotency-key': z.string(KEY_REFUSAL).regex(/^[ -~]{1,200}$/, KEY_REFUSAL),
});

const ownOrdersQuery = pageQuery({
  changedSince: z.iso
    .datetime({offset: true, error: 'cursor_invalid'})
    .transform(time => new Date(time).toISOString())
    .optional(),
});

const boardQuery = pageQuery({
  status: z.enum(ORDER_STATUSES).optional(),
  q: z.string().optional(),
});

export function orderRoutes(app, shop) {
  app.post(
    '/orders/quote',
    {config: GUESTS_TOO, schema: {summary: 'Price a cart', body: quoteSchema}},
    async ({user, body: {items, ...terms}}) => {
      const buyer = user && (await findUser(shop.db, 'id', user.id));
      return quoteItems(items, await readCatalogue(shop.db), {
        ...terms,
        balance: buyer?.pointsBalance,
      });
    },
  );

  app.post(
    '/orders',
    {
      schema: {
        summary: 'Place an order, cash on delivery',
        headers: orderHeaders,
        body: orderSchema,
      },
    },
    ({user, headers, body}) =>
      placeOrder(shop, user.id, headers['idempotency-key'], body),
  );

  app.get(
    '/orders',
    {
      schema: {
        summary: "The caller's orders, or those changed since a time",
        querystring: ownOrdersQuery,
      },
    },
    ({user, query}) =>
      query.changedSince
        ? listChangedOrders(shop.db, user.id, query)
        : listOwnOrders(shop.db, user.id, query),
  );

  app.get(
    '/orders/:id',
    {schema: {summary: 'One order', params: idParams()}},
    async ({user, params}) =>
      toOrder(await getVisibleRow(shop.db, 'orders', params.id, user)),
  );

  app.patch(
    '/orders/:id/status',
    {
      schema: {
        summary: 'Move an order on, or cancel it',
        params: idParams(),
        body: statusChangeSchema,
      },
    },
    ({user, params, body}) =>
      write(shop, tx => changeOrderStatus(tx, user, params.id, body)),
  );

  app.get(
    '/admin/orders',
    {
      config: STAFF,
      schema: {summary: 'The order board', querystring: boardQuery},
    },
    ({query}) => readBoard(shop.db, query),
  );
}
