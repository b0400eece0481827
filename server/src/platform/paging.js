import {sql} from 'kysely';
import {z} from 'zod';

const PAGE_SIZE = {usual: 20, max: 100};

/** The query string of a paged list. A cursor is the last row's sort values, joined by "_". */
export const pageQuery = (shape, cursorPattern = /^\d{1,9}$/) =>
  z.object({
    cursor: z
      .string()
      .regex(cursorPattern, {error: 'cursor_invalid'})
      .optional(),
    limit: z.coerce
      .number()
      .int()
      .min(1)
      .max(PAGE_SIZE.max)
      .default(PAGE_SIZE.usual),
    ...shape,
  });

const sortValue = text => (/^\d+$/.test(text) ? Number(text) : text);

/** One page of `query`, found through an index however deep it is. `by` must identify a row. */
export async function readPage(
  query,
  {cursor, limit},
  {by = ['seq'], newestFirst = true, toItem},
) {
  let page = by.reduce(
    (sorted, column) => sorted.orderBy(column, newestFirst ? 'desc' : 'asc'),
    query,
  );
  if (cursor) {
    page = page.where(
      sql`(${sql.join(by.map(column => sql.ref(column)))})`,
      newestFirst ? '<' : '>',
      sql`(${sql.join(cursor.split('_').map(sortValue))})`,
    );
  }
  const rows = await page.limit(limit + 1).execute();
  return {
    items: rows.slice(0, limit).map(toItem),
    next:
      rows.length > limit
        ? by.map(column => rows[limit - 1][column]).join('_')
        : undefined,
  };
}
