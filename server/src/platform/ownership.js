import {notFound} from './refusal.js';

/** A row that is the user's own, or any row for staff. Another customer's is not found. */
export async function getVisibleRow(db, table, id, user) {
  const row = await db
    .selectFrom(table)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row || (user.role !== 'staff' && row.userId !== user.id)) {
    throw notFound();
  }
  return row;
}
