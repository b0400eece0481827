import {randomBytes} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const {TEST_DATABASE_URL} = process.env;

export const ON_POSTGRES = Boolean(TEST_DATABASE_URL);

async function administer(statement) {
  const {default: pg} = await import('pg');
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty place for openDatabase: a schema when TEST_DATABASE_URL is set, otherwise SQLite. */
export async function newDatabaseLocation({onDisk = false} = {}) {
  if (ON_POSTGRES) {
    const schema = `shop_${randomBytes(8).toString('hex')}`;
    await administer(`create schema ${schema}`);
    const url = new URL(TEST_DATABASE_URL);
    url.searchParams.set('options', `-c search_path=${schema}`);
    return {
      location: {url: url.href},
      remove: () => administer(`drop schema ${schema} cascade`),
    };
  }
  if (!onDisk) {
    return {location: {file: ':memory:'}, remove: () => {}};
  }
  const folder = mkdtempSync(join(tmpdir(), 'fragrance-test-'));
  return {
    location: {file: join(folder, 'shop.db')},
    remove: () => rmSync(folder, {recursive: true}),
  };
}
