import {findAddressDetails} from '../addresses/addresses.js';
import {readCatalogue} from '../catalogue/snapshot.js';
import {createOrder} from '../orders/placeOrder.js';
import {freezeLine, quoteLines} from '../orders/quote.js';
import {notFound, Refusal} from '../platform/refusal.js';
import {cairoDate, nextShipDate} from './calendar.js';
import {
  findSubscription,
  toSubscription,
  updateSubscription,
} from './subscriptions.js';

/** `sentIds` runs from least to most recently sent. */
function chooseProduct(row, sentIds, {productsById, settings}) {
  const families = JSON.parse(row.families);
  const fits = product =>
    product.active &&
    families.includes(product.family) &&
    product.sizes.some(
      ({ml, priceEGP}) =>
        ml === row.sizeMl && priceEGP <= settings.subscriptionCeilingEGP,
    );
  const neverSent = [...productsById.values()].find(
    product => fits(product) && !sentIds.includes(product.id),
  );
  return neverSent ?? sentIds.map(id => productsById.get(id)).find(fits);
}

/** Makes today's order and moves the date on, in one transaction. Null if no product fits. */
async function ship(tx, row) {
  const catalogue = await readCatalogue(tx.db);
  const sentIds = JSON.parse(row.sentProductIds);
  const product = chooseProduct(row, sentIds, catalogue);
  if (!product) {
    return null;
  }
  const address = await findAddressDetails(tx.db, row.userId, row.addressId);
  const line = freezeLine(
    {type: 'product', refId: product.id, sizeMl: row.sizeMl, qty: 1},
    row.priceEGP,
    catalogue,
  );
  await createOrder(tx, {
    userId: row.userId,
    quote: quoteLines([line], catalogue, address),
    address,
    origin: {subscriptionId: row.id},
  });
  const today = cairoDate(tx.now);
  return updateSubscription(tx, row.userId, {
    lastShipDate: today,
    nextShipDate: nextShipDate(today, {...row, lastShipDate: today}),
    failedShipDate: null,
    sentProductIds: JSON.stringify([
      ...sentIds.filter(id => id !== product.id),
      product.id,
    ]),
  });
}

/** Looks again under the write lock: another server may have shipped it, or the customer cancelled. */
export async function shipIfDue(tx, id) {
  const row = await findSubscription(tx.db, 'id', id);
  const today = cairoDate(tx.now);
  if (row?.status !== 'active' || row.nextShipDate > today) {
    return;
  }
  if (!(await ship(tx, row))) {
    await updateSubscription(tx, row.userId, {
      failedShipDate: today,
      nextShipDate: nextShipDate(today, row),
    });
  }
}

async function getFailed(db, id) {
  const row = await findSubscription(db, 'id', id);
  if (!row?.failedShipDate) {
    throw row ? new Refusal('shipment_not_waiting') : notFound();
  }
  return row;
}

export async function retryShipment(tx, id) {
  const shipped = await ship(tx, await getFailed(tx.db, id));
  if (!shipped) {
    throw new Refusal('no_product_to_send');
  }
  return toSubscription(shipped);
}

export async function skipShipment(tx, id) {
  const {userId} = await getFailed(tx.db, id);
  return toSubscription(
    await updateSubscription(tx, userId, {failedShipDate: null}),
  );
}
