import {migrate} from './migrate.js';

/**
 * Opens and migrates the shop's database: `{file}` for SQLite or `{url}` for PostgreSQL.
 * Both hold only text, integers and bytes, so that queries mean the same on each.
 */
export async function openDatabase({file, url}) {
  const {connect, DIALECT} = await (url
    ? import('./postgres.js')
    : import('./sqlite.js'));
  const db = await connect(url ?? file);
  try {
    await migrate(db, DIALECT);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
