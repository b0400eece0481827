import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {readCatalogue} from '../catalogue/snapshot.js';
import {Refusal} from '../platform/refusal.js';
import {sha256} from '../platform/secrets.js';
import {writeAs} from '../platform/write.js';
import {addPoints} from '../rewards/ledger.js';
import {countOrder} from './counts.js';
import {quoteItems} from './quote.js';
import {toLineColumns, toOrder} from './rows.js';

// Five digits from the first order on: short enough to say on the phone.
const NEXT_NUMBER = sql`(select coalesce(max(number), 10000) + 1 from orders)`;

/** Stores each custom scent and mix, and points its line at it. */
async function storeScents(tx, userId, quotedLines) {
  const lines = quotedLines.map(line =>
    line.scent ? {...line, refId: randomUUID()} : line,
  );
  const scents = lines
    .filter(line => line.scent)
    .map(({refId, type, scent: {name, ...recipe}}) => ({
      id: refId,
      userId,
      kind: type,
      name,
      recipe: JSON.stringify(recipe),
      createdAt: tx.now,
    }));
  if (scents.length > 0) {
    await tx.db.insertInto('customScents').values(scents).execute();
  }
  return lines;
}

/** `origin` is `{idempotencyKey, requestHash}` from checkout, or `{subscriptionId}`. */
export async function createOrder(
  tx,
  {userId, quote: {items, ...totals}, address, origin},
) {
  const row = {
    id: randomUUID(),
    userId,
    status: 'placed',
    history: JSON.stringify([{status: 'placed', at: tx.now}]),
    ...toLineColumns(await storeScents(tx, userId, items)),
    ...totals,
    governorate: address.governorate,
    phone: address.phone,
    address: JSON.stringify(address),
    subscriptionId: null,
    ...origin,
    createdAt: tx.now,
    updatedAt: tx.changedAt,
  };
  const {number} = await tx.db
    .insertInto('orders')
    .values({...row, number: NEXT_NUMBER})
    .returning('number')
    .executeTakeFirstOrThrow();
  await countOrder(tx, row.status, 1);
  await addPoints(tx, {
    userId,
    delta: -totals.pointsUsed,
    reason: 'redeem',
    orderId: row.id,
  });
  return toOrder({...row, number});
}

/** The key, the order and its points commit together, so a repeat finds all of them or none. */
export function placeOrder(shop, userId, idempotencyKey, body) {
  const {items, points, address, expectedTotal} = body;
  const requestHash = sha256(JSON.stringify(body));
  return writeAs(shop, userId, async (tx, user) => {
    const earlier = await tx.db
      .selectFrom('orders')
      .selectAll()
      .where('userId', '=', userId)
      .where('idempotencyKey', '=', idempotencyKey)
      .executeTakeFirst();
    if (earlier) {
      if (earlier.requestHash !== requestHash) {
        throw new Refusal('idempotency_key_reused');
      }
      return toOrder(earlier);
    }
    const quote = quoteItems(items, await readCatalogue(tx.db), {
      governorate: address.governorate,
      points,
      balance: user.pointsBalance,
    });
    if (quote.total !== expectedTotal) {
      throw new Refusal('total_changed', 'expectedTotal', {quote});
    }
    return createOrder(tx, {
      userId,
      quote,
      address,
      origin: {idempotencyKey, requestHash},
    });
  });
}
