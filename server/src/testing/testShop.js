import {ORDER_PATH} from '@fragrance-shop/rules';
import {addStaff} from '../accounts/staff.js';
import {buildApp} from '../app.js';
import {openDatabase} from '../platform/database.js';
import {write} from '../platform/write.js';
import {addPoints} from '../rewards/ledger.js';
import {openShop} from '../settings/openShop.js';
import {clientOf} from './client.js';
import {PASSWORD, PRODUCT} from './samples.js';
import {newDatabaseLocation, ON_POSTGRES} from './testDatabase.js';

const STAFF_ACCOUNT = {
  email: 'staff@example.com',
  name: 'Salma Staff',
  password: PASSWORD,
};

/** A new shop with one staff account and a stopped clock. It is removed when the test ends. */
export async function openTestShop(t, {settings, onDisk, kind = 'real'} = {}) {
  const {location, remove} = await newDatabaseLocation({onDisk});
  let now = new Date('2027-03-10T10:00:00Z');
  let customers = 0;
  const clock = () => now;
  const servers = [];

  async function startServer(db) {
    const server = {db, clock, app: await buildApp({db, clock, settings})};
    servers.push(server);
    return server;
  }

  t.after(async () => {
    await Promise.all(servers.map(({app}) => app.close()));
    await Promise.all(
      [...new Set(servers.map(({db}) => db))].map(db => db.destroy()),
    );
    await remove();
  });

  const shop = await startServer(await openDatabase(location));
  await openShop(shop, kind);
  await addStaff(shop, STAFF_ACCOUNT);
  const guest = clientOf(shop.app);
  const staff = clientOf(
    shop.app,
    await guest.post('/auth/login', STAFF_ACCOUNT),
  );

  return {
    ...shop,
    location,
    guest,
    staff,
    setTime(time) {
      now = new Date(time);
    },
    // In one process, a second SQLite connection would block the first while waiting for it.
    anotherServer: async () =>
      startServer(ON_POSTGRES ? await openDatabase(location) : shop.db),
    async customer({points = 0, ...account} = {}) {
      customers += 1;
      const signedUp = await guest.post('/auth/signup', {
        name: 'Mona Adel',
        email: `customer${customers}@example.com`,
        password: PASSWORD,
        ...account,
      });
      await write(shop, tx =>
        addPoints(tx, {
          userId: signedUp.user.id,
          delta: points,
          reason: 'purchase',
        }),
      );
      return clientOf(shop.app, signedUp);
    },
    product: changes => staff.post('/products', {...PRODUCT, ...changes}),
    /** Staff take the order along its usual path as far as `status`. */
    async advance(order, status = 'delivered') {
      let moved = order;
      for (const step of ORDER_PATH.slice(
        ORDER_PATH.indexOf(order.status) + 1,
        ORDER_PATH.indexOf(status) + 1,
      )) {
        moved = await staff.setStatus(order, step);
      }
      return moved;
    },
  };
}
