// Syncing to disk costs more than the rest of an order, so writes that arrive together share one
// commit. Each runs inside its own savepoint, and none is answered until the commit is on disk.
import {setImmediate as letOthersJoin} from 'node:timers/promises';
import {CompiledQuery} from 'kysely';

// Bounds how long reads on SQLite's one connection wait.
const MAX_WRITES_A_COMMIT = 32;

const SAVEPOINT = CompiledQuery.raw('savepoint one_write');
const UNDO = CompiledQuery.raw('rollback to savepoint one_write');
const RELEASE = CompiledQuery.raw('release savepoint one_write');

const waitingByDatabase = new WeakMap();

/** Returns the function that gives this write's caller its answer. */
async function attempt(transaction, {run, resolve, reject}) {
  let answer;
  await transaction.executeQuery(SAVEPOINT);
  try {
    const result = await run(transaction);
    answer = () => resolve(result);
  } catch (error) {
    // If even this fails, the whole transaction is lost, and the first error says why.
    await transaction.executeQuery(UNDO).catch(() => Promise.reject(error));
    answer = () => reject(error);
  }
  await transaction.executeQuery(RELEASE);
  return answer;
}

async function commitTogether(db, writes) {
  const answers = [];
  try {
    await db.transaction().execute(async transaction => {
      for (const queued of writes) {
        answers.push(await attempt(transaction, queued));
      }
    });
    answers.forEach(answer => answer());
  } catch (error) {
    writes.forEach(({reject}) => reject(error));
  }
}

async function drain(db, waiting) {
  do {
    await letOthersJoin();
    await commitTogether(db, waiting.splice(0, MAX_WRITES_A_COMMIT));
  } while (waiting.length > 0);
  waitingByDatabase.delete(db);
}

/** Runs `run(transaction)` all or nothing, after the writes queued before it. */
export const queueWrite = (db, run) =>
  new Promise((resolve, reject) => {
    if (!waitingByDatabase.has(db)) {
      waitingByDatabase.set(db, []);
      drain(db, waitingByDatabase.get(db));
    }
    waitingByDatabase.get(db).push({run, resolve, reject});
  });
