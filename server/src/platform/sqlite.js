import {setTimeout as sleep} from 'node:timers/promises';
import Database from 'better-sqlite3';
import {Kysely, SqliteDialect} from 'kysely';
import {forgetErased, rebuildNightlyAfterErasure} from './sqliteErasure.js';

const MAX_STATEMENTS = 500;
const WAL_TRIES = 100;
const WAL_RETRY_MS = 20;

export const DIALECT = {
  serialKey: 'integer primary key',
  bytes: 'blob',
  beginAlone: ['begin immediate'],
};

// Two servers that create the file together both switch it to WAL, and SQLite's busy
// timeout does not cover that step.
async function switchToWal(sqlite, triesLeft) {
  try {
    sqlite.pragma('journal_mode = WAL');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY' || triesLeft === 0) {
      throw error;
    }
    await sleep(WAL_RETRY_MS);
    await switchToWal(sqlite, triesLeft - 1);
  }
}

// Kysely would prepare every query afresh.
function reusingStatements(sqlite, onClose) {
  const statements = new Map();
  return {
    prepare(text) {
      if (!statements.has(text)) {
        if (statements.size === MAX_STATEMENTS) {
          statements.clear();
        }
        statements.set(text, sqlite.prepare(text));
      }
      return statements.get(text);
    },
    get inTransaction() {
      return sqlite.inTransaction;
    },
    close() {
      onClose();
      sqlite.close();
    },
  };
}

export async function connect(file) {
  const sqlite = new Database(file);
  await switchToWal(sqlite, WAL_TRIES);
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  const database = reusingStatements(sqlite, () => stopRebuilding());
  const db = new Kysely({dialect: new SqliteDialect({database})});
  const stopRebuilding = rebuildNightlyAfterErasure(db);
  return Object.assign(db, {forgetErased: () => forgetErased(db)});
}
