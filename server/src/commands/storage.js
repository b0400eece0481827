import {mkdirSync} from 'node:fs';
import {dirname} from 'node:path';
import {openDatabase} from '../platform/database.js';
import {openShop} from '../settings/openShop.js';
import {CommandError} from './CommandError.js';

/** Safe to print: a database's address may hold its password. */
export const describeStorage = ({file}) =>
  file ?? 'the PostgreSQL database at DATABASE_URL';

async function open(storage) {
  try {
    if (storage.file) {
      mkdirSync(dirname(storage.file), {recursive: true});
    }
    return await openDatabase(storage);
  } catch (error) {
    throw new CommandError(
      `Cannot open ${describeStorage(storage)}: ${error.message || error.code}`,
    );
  }
}

/** Runs `work(shop, kind)` and closes the database. A new database becomes a `kindIfNew` shop. */
export async function withShop(storage, kindIfNew, work) {
  const shop = {db: await open(storage), clock: () => new Date()};
  try {
    await work(shop, await openShop(shop, kindIfNew));
  } finally {
    await shop.db.destroy();
  }
}
