import {Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10000;

export const DIALECT = {
  serialKey: 'integer generated always as identity primary key',
  bytes: 'bytea',
  beginAlone: [
    'begin',
    "select pg_advisory_xact_lock(hashtext('fragrance-shop migrations'))",
  ],
};

export function connect(url) {
  // pg reads counts and bigints as strings; ours all fit a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types,
  });
  // An unheard error from a lost connection would end the process. The pool replaces the
  // connection, and a query that was using it fails by itself.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return Object.assign(new Kysely({dialect: new PostgresDialect({pool})}), {
    // Autovacuum reclaims erased rows.
    forgetErased: async () => {},
  });
}
