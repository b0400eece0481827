import assert from 'node:assert/strict';
import {test} from 'node:test';
import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {newDatabaseLocation} from '../testing/testDatabase.js';
import {openDatabase} from './database.js';
import {write} from './write.js';

const moduleUrl = name => JSON.stringify(new URL(name, import.meta.url));

// Reads and then writes, which loses updates unless writers take turns.
const COUNTING_SERVER = `
  import {openDatabase} from ${moduleUrl('database.js')};
  import {write} from ${moduleUrl('write.js')};
  const shop = {db: await openDatabase(JSON.parse(process.argv[1])), clock: () => new Date()};
  await Promise.all(Array.from({length: 20}, () => write(shop, async ({db}) => {
    const row = await db.selectFrom('orderCounts').selectAll().executeTakeFirst();
    await db.deleteFrom('orderCounts').execute();
    await db.insertInto('orderCounts').values({status: 'placed', count: (row?.count ?? 0) + 1}).execute();
  })));
  await shop.db.destroy();`;

async function withDatabase(location, use) {
  const db = await openDatabase(location);
  return use(db).finally(() => db.destroy());
}

async function newLocation(t) {
  const {location, remove} = await newDatabaseLocation({onDisk: true});
  t.after(remove);
  return location;
}

const readCounts = db => db.selectFrom('orderCounts').select('count').execute();

test('three processes can start on one new database, and no write is lost', async t => {
  const location = await newLocation(t);
  const startServer = () =>
    promisify(execFile)(process.execPath, [
      '--input-type=module',
      '--eval',
      COUNTING_SERVER,
      JSON.stringify(location),
    ]);
  await Promise.all([startServer(), startServer(), startServer()]);
  assert.deepEqual(await withDatabase(location, readCounts), [{count: 60}]);
});

test('a write that fails leaves nothing behind', async t => {
  await withDatabase(await newLocation(t), async db => {
    const failing = write({db, clock: () => new Date()}, async tx => {
      await tx.db
        .insertInto('orderCounts')
        .values({status: 'placed', count: 1})
        .execute();
      throw new Error('half way');
    });
    await assert.rejects(failing, /half way/);
    assert.deepEqual(await readCounts(db), []);
  });
});

test('a database from a newer version is refused', async t => {
  const location = await newLocation(t);
  await withDatabase(location, db =>
    db.insertInto('migrations').values({version: 999}).execute(),
  );
  await assert.rejects(openDatabase(location), /newer version/);
});
