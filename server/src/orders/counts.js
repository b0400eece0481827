// Kept as orders move, since counting them for the board would slow down as the shop grows.
import {ORDER_STATUSES} from '@fragrance-shop/rules';

export const countOrder = (tx, status, change) =>
  tx.db
    .insertInto('orderCounts')
    .values({status, count: change})
    .onConflict(conflict =>
      conflict
        .column('status')
        .doUpdateSet(eb => ({count: eb('orderCounts.count', '+', change)})),
    )
    .execute();

export async function readOrderCounts(db) {
  const rows = await db.selectFrom('orderCounts').selectAll().execute();
  return Object.fromEntries(
    ORDER_STATUSES.map(status => [
      status,
      rows.find(row => row.status === status)?.count ?? 0,
    ]),
  );
}
