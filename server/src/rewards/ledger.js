import {randomUUID} from 'node:crypto';

/** The only way a balance changes, so that it always equals the sum of its entries. */
export async function addPoints(tx, {userId, delta, reason, orderId = null}) {
  if (delta === 0) {
    return;
  }
  const {numUpdatedRows} = await tx.db
    .updateTable('users')
    .set(eb => ({pointsBalance: eb('pointsBalance', '+', delta)}))
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows > 0n) {
    await tx.db
      .insertInto('pointsEntries')
      .values({
        id: randomUUID(),
        userId,
        delta,
        reason,
        orderId,
        createdAt: tx.now,
      })
      .execute();
  }
}

/** Undoes what an order spent and earned, for the buyer and their inviter, one entry each. */
export async function reverseOrderPoints(tx, orderId) {
  const entries = await tx.db
    .selectFrom('pointsEntries')
    .select(['userId', 'delta'])
    .where('orderId', '=', orderId)
    .orderBy('seq')
    .execute();
  for (const {userId, delta} of entries) {
    await addPoints(tx, {userId, delta: -delta, reason: 'reversal', orderId});
  }
}

// An inviter's bonus comes from their friend's order, which is not theirs to see.
export const entriesOf = (db, userId) =>
  db
    .selectFrom('pointsEntries as entry')
    .leftJoin('orders', join =>
      join
        .onRef('orders.id', '=', 'entry.orderId')
        .onRef('orders.userId', '=', 'entry.userId'),
    )
    .select([
      'seq',
      'entry.id',
      'entry.userId',
      'delta',
      'reason',
      'orders.id as orderId',
      'orders.number as orderNumber',
      'entry.createdAt',
    ])
    .where('entry.userId', '=', userId);
