import {
  nextStatuses,
  OPEN_ORDER_STATUSES,
  ORDER_STATUSES,
  pointsEarned,
} from '@fragrance-shop/rules';
import {findUser} from '../accounts/users.js';
import {getVisibleRow} from '../platform/ownership.js';
import {needsStatusChange} from '../platform/statusChange.js';
import {addPoints, reverseOrderPoints} from '../rewards/ledger.js';
import {settleReferral} from '../rewards/referrals.js';
import {countOrder} from './counts.js';
import {forgetBottles, recordBottles} from './deliveredBottles.js';
import {toOrder} from './rows.js';

const CANCELLABLE = ORDER_STATUSES.filter(status =>
  nextStatuses(status, 'customer').includes('cancelled'),
);
const NO_DELIVERY_DETAILS = {address: null, phone: null};

async function settleClosedOrder(tx, order, buyer) {
  if (order.status === 'delivered') {
    await addPoints(tx, {
      userId: buyer.id,
      delta: pointsEarned(order.subtotal),
      reason: 'purchase',
      orderId: order.id,
    });
    await recordBottles(tx, order);
  } else {
    await reverseOrderPoints(tx, order.id);
    await forgetBottles(tx, order);
  }
  await settleReferral(tx, buyer);
}

async function moveOrder(tx, row, status) {
  const buyer = await findUser(tx.db, 'id', row.userId);
  const closes = !OPEN_ORDER_STATUSES.includes(status);
  const changes = {
    status,
    history: JSON.stringify([...JSON.parse(row.history), {status, at: tx.now}]),
    updatedAt: tx.changedAt,
  };
  if (closes && buyer.deletedAt) {
    Object.assign(changes, NO_DELIVERY_DETAILS);
    tx.erased = true;
  }
  await tx.db
    .updateTable('orders')
    .set(changes)
    .where('number', '=', row.number)
    .execute();
  await countOrder(tx, row.status, -1);
  await countOrder(tx, status, 1);
  const order = toOrder({...row, ...changes});
  if (closes) {
    await settleClosedOrder(tx, order, buyer);
  }
  return order;
}

export async function changeOrderStatus(tx, user, id, change) {
  const row = await getVisibleRow(tx.db, 'orders', id, user);
  const state = {
    current: row.status,
    allowed: nextStatuses(row.status, user.role),
    role: user.role,
  };
  return needsStatusChange(state, change)
    ? moveOrder(tx, row, change.status)
    : toOrder(row);
}

/** For a deleted account. An order already being made or carried keeps its address until it closes. */
export async function closeAndStripOrders(tx, userId) {
  const orders = await tx.db
    .selectFrom('orders')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('number')
    .execute();
  for (const row of orders.filter(({status}) => CANCELLABLE.includes(status))) {
    await moveOrder(tx, row, 'cancelled');
  }
  const update = tx.db.updateTable('orders').where('userId', '=', userId);
  await update
    .set({scentNames: null, idempotencyKey: null, requestHash: null})
    .execute();
  await update
    .set(NO_DELIVERY_DETAILS)
    .where('status', 'not in', OPEN_ORDER_STATUSES)
    .execute();
  await tx.db
    .updateTable('customScents')
    .set({name: null})
    .where('userId', '=', userId)
    .execute();
}
