import {
  cleanText,
  OPEN_ORDER_STATUSES,
  phoneSchema,
  westernDigits,
} from '@fragrance-shop/rules';
import {readPage} from '../platform/paging.js';
import {Refusal} from '../platform/refusal.js';
import {readOrderCounts} from './counts.js';
import {toOrder} from './rows.js';

const BEFORE_ANY_ORDER = new Date(0).toISOString();
const BY_NUMBER = {by: ['number'], toItem: toOrder};

const allOrders = db => db.selectFrom('orders').selectAll();

/** `asOf` is read first, so a change made meanwhile is reported again by the poll rather than missed. */
export async function listOwnOrders(db, userId, page) {
  const {asOf} = await db
    .selectFrom('orders')
    .select(eb => eb.fn.max('updatedAt').as('asOf'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    ...(await readPage(
      allOrders(db).where('userId', '=', userId),
      page,
      BY_NUMBER,
    )),
    asOf: asOf ?? BEFORE_ANY_ORDER,
  };
}

/** `updatedAt` grows strictly in commit order, so nothing can later appear behind `asOf`. */
export async function listChangedOrders(db, userId, {changedSince, limit}) {
  const changed = allOrders(db)
    .where('userId', '=', userId)
    .where('updatedAt', '>', changedSince);
  const page = await readPage(
    changed,
    {limit},
    {by: ['updatedAt'], newestFirst: false, toItem: toOrder},
  );
  return {...page, asOf: page.items.at(-1)?.updatedAt ?? changedSince};
}

function matching(orders, search) {
  const phone = phoneSchema.safeParse(search);
  if (phone.success) {
    return orders.where('phone', '=', phone.data);
  }
  const number = /^#? ?(\d{1,9})$/.exec(westernDigits(cleanText(search)))?.[1];
  if (!number) {
    throw new Refusal('order_search_invalid', 'q');
  }
  return orders.where('number', '=', Number(number));
}

/** Open orders come oldest first, as they are worked on. A search looks in every status. */
export async function readBoard(db, {status, q = '', ...page}) {
  const search = q.trim();
  let orders = allOrders(db);
  if (search) {
    orders = matching(orders, search);
  } else if (status) {
    orders = orders.where('status', '=', status);
  }
  const newestFirst = Boolean(search) || !OPEN_ORDER_STATUSES.includes(status);
  return {
    ...(await readPage(orders, page, {...BY_NUMBER, newestFirst})),
    counts: await readOrderCounts(db),
  };
}
