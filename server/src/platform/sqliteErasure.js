// secure_delete zeroes erased text where it lies, but two kinds of copy can outlive it: older
// pages in the write-ahead log, and, rarely, a row's former place in a page that was rebalanced.
import {sql} from 'kysely';

const HOUR_MS = 60 * 60 * 1000;
// Four or five in the morning in Cairo.
const QUIET_HOUR_UTC = 2;

async function emptyLog(db, {rebuildDue}) {
  // Kept in the file's header, so that it survives a restart.
  await sql`pragma user_version = ${sql.lit(Number(rebuildDue))}`.execute(db);
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

// Rebuilding takes time in step with the file and holds up every request, so it waits for the night.
async function rebuildIfDue(db) {
  const {rows} = await sql`pragma user_version`.execute(db);
  if (
    rows[0].user_version === 1 &&
    new Date().getUTCHours() === QUIET_HOUR_UTC
  ) {
    await sql`vacuum`.execute(db);
    await emptyLog(db, {rebuildDue: false});
  }
}

export const forgetErased = db => emptyLog(db, {rebuildDue: true});

/** Returns a function that stops it. */
export function rebuildNightlyAfterErasure(db) {
  const timer = setInterval(
    () => rebuildIfDue(db).catch(error => process.emitWarning(error)),
    HOUR_MS,
  );
  timer.unref();
  return () => clearInterval(timer);
}
