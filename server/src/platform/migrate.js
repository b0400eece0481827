import {sql} from 'kysely';
import {firstSchema} from './migrations/firstSchema.js';

// Append only: a database records how many of these it has had.
const MIGRATIONS = [firstSchema];

async function applyMissing(connection, run, dialect) {
  await run(
    'create table if not exists migrations (version integer primary key)',
  );
  const applied = await connection
    .selectFrom('migrations')
    .select('version')
    .execute();
  if (applied.length > MIGRATIONS.length) {
    throw new Error('This database was made by a newer version of the shop.');
  }
  for (
    let version = applied.length + 1;
    version <= MIGRATIONS.length;
    version++
  ) {
    await run(...MIGRATIONS[version - 1](dialect));
    await connection.insertInto('migrations').values({version}).execute();
  }
}

/**
 * All or nothing, and one server at a time. Kysely's own migrator is neither on SQLite:
 * it takes no lock between processes and leaves a failed migration half applied.
 */
export const migrate = (db, dialect) =>
  db.connection().execute(async connection => {
    const run = async (...statements) => {
      for (const statement of statements) {
        await sql.raw(statement).execute(connection);
      }
    };
    await run(...dialect.beginAlone);
    try {
      await applyMissing(connection, run, dialect);
      await run('commit');
    } catch (error) {
      await run('rollback');
      throw error;
    }
  });
