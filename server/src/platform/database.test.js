import assert from 'node:assert/strict';
import {test} from 'node:test';
import {execFile} from 'node:child_process';
import {setImmediate as settle} from 'node:timers/promises';
import {promisify} from 'node:util';
import {sql} from 'kysely';
import {newDatabaseLocation, ON_POSTGRES} from '../testing/testDatabase.js';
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

const readCounts = db =>
  db.selectFrom('orderCounts').select('count').orderBy('count').execute();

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

test('a write that fails leaves nothing behind, and spares those committed with it', async t => {
  await withDatabase(await newLocation(t), async db => {
    const insert = (...rows) =>
      write({db, clock: () => new Date()}, async tx => {
        for (const count of rows) {
          await tx.db
            .insertInto('orderCounts')
            .values({status: `status ${count}`, count})
            .execute();
        }
      });
    const results = await Promise.allSettled([
      insert(1),
      insert(2, 1),
      insert(3),
    ]);
    assert.deepEqual(
      results.map(({status}) => status),
      ['fulfilled', 'rejected', 'fulfilled'],
    );
    assert.deepEqual(await readCounts(db), [{count: 1}, {count: 3}]);
  });
});

test('a database from a newer version is refused', async t => {
  const location = await newLocation(t);
  await withDatabase(location, db =>
    db.insertInto('migrations').values({version: 999}).execute(),
  );
  await assert.rejects(openDatabase(location), /newer version/);
});

test(
  'a SQLite file is rebuilt the night after an erasure, even across a restart',
  {skip: ON_POSTGRES},
  async t => {
    const location = await newLocation(t);
    await withDatabase(location, db =>
      write({db, clock: () => new Date()}, async tx => {
        await tx.db
          .insertInto('photos')
          .values({key: 'a', size: 'large', bytes: Buffer.alloc(50000)})
          .execute();
        await tx.db.deleteFrom('photos').execute();
        tx.erased = true;
      }),
    );
    t.mock.timers.enable({
      apis: ['setInterval', 'Date'],
      now: Date.parse('2027-03-10T00:30Z'),
    });
    await withDatabase(location, async db => {
      const hasFreePagesAnHourLater = async () => {
        t.mock.timers.tick(60 * 60 * 1000);
        await settle();
        const {rows} = await sql`pragma freelist_count`.execute(db);
        return rows[0].freelist_count > 0;
      };
      assert.equal(await hasFreePagesAnHourLater(), true);
      assert.equal(await hasFreePagesAnHourLater(), false);
    });
  },
);
