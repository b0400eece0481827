import {sql} from 'kysely';
import {queueWrite} from './commitQueue.js';
import {Refusal} from './refusal.js';

async function takeWriteLock(db, nowMs) {
  const {rows} = await sql`
    update "writeLock"
    set "changedAtMs" = case when "changedAtMs" < ${nowMs} then ${nowMs} else "changedAtMs" + 1 end
    returning "changedAtMs"`.execute(db);
  return new Date(rows[0].changedAtMs).toISOString();
}

/**
 * Runs `work(tx)` in a transaction. Every write goes through here, and each starts by
 * updating the same row, so writers take turns across all servers on either database:
 * what `work` reads stays true until it commits.
 *
 * `tx.db` is the only handle to query with (the outer one would wait for this transaction),
 * and `work` must wait for nothing else. `tx.now` is the time. `tx.changedAt` is the time nudged
 * to grow strictly in commit order, whatever the servers' clocks say. Set `tx.erased` after
 * erasing personal data.
 */
export async function write(shop, work) {
  let tx;
  const result = await queueWrite(shop.db, async db => {
    const now = shop.clock();
    const changedAt = await takeWriteLock(db, now.getTime());
    tx = {db, now: now.toISOString(), changedAt, erased: false};
    return work(tx);
  });
  if (tx.erased) {
    await shop.db.forgetErased();
  }
  return result;
}

/** Runs `work(tx, user)`. The account may have been deleted since its token was checked. */
export const writeAs = (shop, userId, work) =>
  write(shop, async tx => {
    const user = await tx.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (user.deletedAt) {
      throw new Refusal('unauthenticated');
    }
    return work(tx, user);
  });
