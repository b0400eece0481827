import {SUBSCRIPTION_STATUSES, subscriptionSchema} from '@fragrance-shop/rules';
import {z} from 'zod';
import {STAFF} from '../platform/authentication.js';
import {pageQuery, readPage} from '../platform/paging.js';
import {Refusal} from '../platform/refusal.js';
import {changesTo, idParams} from '../platform/requests.js';
import {write, writeAs} from '../platform/write.js';
import {retryShipment, skipShipment} from './shipments.js';
import {
  findSubscription,
  putSubscription,
  toSubscription,
} from './subscriptions.js';

const putBody = changesTo(subscriptionSchema).extend({
  status: z.enum(SUBSCRIPTION_STATUSES).optional(),
});

const VIEWS = {
  active: {
    by: ['nextShipDate', 'seq'],
    filter: eb => eb('status', '=', 'active'),
  },
  failed: {
    by: ['failedShipDate', 'seq'],
    filter: eb => eb('failedShipDate', 'is not', null),
  },
  // The date is always null here; naming it lets the same index give the order.
  paused: {
    by: ['seq'],
    filter: eb => eb.and({status: 'paused', nextShipDate: null}),
  },
};

const staffQuery = pageQuery(
  {view: z.enum(Object.keys(VIEWS)).default('active')},
  /^(?:\d{4}-\d\d-\d\d_)?\d{1,9}$/,
);

function listForStaff(db, {view, ...page}) {
  const {by, filter} = VIEWS[view];
  if (page.cursor && page.cursor.split('_').length !== by.length) {
    throw new Refusal('cursor_invalid', 'cursor');
  }
  const subscriptions = db
    .selectFrom('subscriptions')
    .innerJoin('users', 'users.id', 'subscriptions.userId')
    .selectAll('subscriptions')
    .select(eb => [
      'users.name as customerName',
      eb
        .selectFrom('addresses')
        .select('details')
        .whereRef('addresses.id', '=', 'subscriptions.addressId')
        .as('address'),
    ])
    .where(filter);
  const toItem = row => ({
    ...toSubscription(row),
    customerName: row.customerName,
    address: JSON.parse(row.address),
  });
  return readPage(subscriptions, page, {by, newestFirst: false, toItem});
}

export function subscriptionRoutes(app, shop) {
  app.get(
    '/subscription',
    {schema: {summary: "The caller's subscription, or null"}},
    async ({user}) => {
      const row = await findSubscription(shop.db, 'userId', user.id);
      return row ? toSubscription(row) : null;
    },
  );

  app.put(
    '/subscription',
    {
      schema: {
        summary: 'Start, change, pause, resume or cancel',
        body: putBody,
      },
    },
    async ({user, body}) =>
      toSubscription(
        await writeAs(shop, user.id, tx => putSubscription(tx, user.id, body)),
      ),
  );

  app.get(
    '/admin/subscriptions',
    {
      config: STAFF,
      schema: {
        summary: 'Subscriptions, soonest shipment first',
        querystring: staffQuery,
      },
    },
    ({query}) => listForStaff(shop.db, query),
  );

  app.post(
    '/admin/subscriptions/:id/retry',
    {
      config: STAFF,
      schema: {summary: 'Make a failed shipment now', params: idParams()},
    },
    ({params}) => write(shop, tx => retryShipment(tx, params.id)),
  );

  app.post(
    '/admin/subscriptions/:id/skip',
    {
      config: STAFF,
      schema: {summary: 'Give up a failed shipment', params: idParams()},
    },
    ({params}) => write(shop, tx => skipShipment(tx, params.id)),
  );
}
