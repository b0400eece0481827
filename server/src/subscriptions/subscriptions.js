import {randomUUID} from 'node:crypto';
import {subscriptionSchema} from '@fragrance-shop/rules';
import {findAddressDetails} from '../addresses/addresses.js';
import {readCatalogue} from '../catalogue/snapshot.js';
import {parseOrRefuse, Refusal} from '../platform/refusal.js';
import {cairoDate, nextShipDate} from './calendar.js';

const STOPPED = {nextShipDate: null, failedShipDate: null};
const CANCELLED = {...STOPPED, status: 'cancelled', addressId: null};

export const toSubscription = row => ({
  id: row.id,
  userId: row.userId,
  status: row.status,
  families: JSON.parse(row.families),
  deliveryDay: row.deliveryDay,
  addressId: row.addressId,
  sizeMl: row.sizeMl,
  priceEGP: row.priceEGP,
  nextShipDate: row.nextShipDate,
  lastShipDate: row.lastShipDate,
  problem: row.failedShipDate
    ? {code: 'no_product_to_send', date: row.failedShipDate}
    : null,
});

export const findSubscription = (db, column, value) =>
  db
    .selectFrom('subscriptions')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();

export const updateSubscription = (tx, userId, changes) =>
  tx.db
    .updateTable('subscriptions')
    .set(changes)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();

export const cancelSubscription = (tx, userId) =>
  updateSubscription(tx, userId, CANCELLED);

async function checkedPlan(tx, userId, fields) {
  const plan = parseOrRefuse(subscriptionSchema, fields);
  if (!(await findAddressDetails(tx.db, userId, plan.addressId))) {
    throw new Refusal('address_required', 'addressId');
  }
  return {...plan, families: JSON.stringify(plan.families)};
}

// A customer has one row for good, so cancelling and starting again remembers what was sent and when.
async function start(tx, userId, earlier, fields) {
  const plan = await checkedPlan(tx, userId, fields);
  const {settings} = await readCatalogue(tx.db);
  const started = {
    ...plan,
    id: randomUUID(),
    status: 'active',
    sizeMl: settings.subscriptionSizeMl,
    priceEGP: settings.subscriptionPriceEGP,
    nextShipDate: nextShipDate(cairoDate(tx.now), {...earlier, ...plan}),
  };
  return earlier
    ? updateSubscription(tx, userId, started)
    : tx.db
        .insertInto('subscriptions')
        .values({...started, userId})
        .returningAll()
        .executeTakeFirstOrThrow();
}

async function change(tx, row, status, fields) {
  const plan = await checkedPlan(tx, row.userId, {
    ...toSubscription(row),
    ...fields,
  });
  if (status === 'paused') {
    return updateSubscription(tx, row.userId, {...plan, ...STOPPED, status});
  }
  // A repeated request must not push back a shipment that is due.
  const keepsDate =
    row.status === 'active' && row.deliveryDay === plan.deliveryDay;
  const date = keepsDate
    ? row.nextShipDate
    : nextShipDate(cairoDate(tx.now), {...row, ...plan});
  return updateSubscription(tx, row.userId, {
    ...plan,
    status,
    nextShipDate: date,
  });
}

/** Starts, changes, pauses, resumes or cancels, to reach the state that is asked for. */
export async function putSubscription(tx, userId, {status, ...fields}) {
  const row = await findSubscription(tx.db, 'userId', userId);
  if (row && status === 'cancelled') {
    return cancelSubscription(tx, userId);
  }
  if (row && row.status !== 'cancelled') {
    return change(tx, row, status ?? row.status, fields);
  }
  if ((status ?? 'active') !== 'active' || Object.keys(fields).length === 0) {
    throw new Refusal('subscription_missing');
  }
  return start(tx, userId, row, fields);
}
