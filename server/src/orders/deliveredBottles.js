// Which full bottles each customer has received and kept: what earns the right to review.

export async function recordBottles(tx, {id: orderId, userId, items}) {
  const productIds = new Set(
    items.filter(line => line.type === 'product').map(line => line.refId),
  );
  if (productIds.size > 0) {
    await tx.db
      .insertInto('deliveredBottles')
      .values([...productIds].map(productId => ({userId, productId, orderId})))
      .execute();
  }
}

export const forgetBottles = (tx, {id: orderId, userId}) =>
  tx.db
    .deleteFrom('deliveredBottles')
    .where(eb => eb.and({userId, orderId}))
    .execute();

export async function hasReceivedBottle(db, userId, productId) {
  const bottle = await db
    .selectFrom('deliveredBottles')
    .select('orderId')
    .where(eb => eb.and({userId, productId}))
    .limit(1)
    .executeTakeFirst();
  return Boolean(bottle);
}
