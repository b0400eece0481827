// The real server on in-memory SQLite, behind switches for slow, offline and refused requests.
// It prints its address and runs until its standard input closes. docs/api.md lists the controls.
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {seedDemo} from '../../demo/seed.js';
import {signIn} from '../accounts/passwords.js';
import {addStaff} from '../accounts/staff.js';
import {buildApp} from '../app.js';
import {openDatabase} from '../platform/database.js';
import {newToken} from '../platform/secrets.js';
import {write} from '../platform/write.js';
import {addPoints} from '../rewards/ledger.js';
import {openShop} from '../settings/openShop.js';
import {runSubscriptionJob} from '../subscriptions/job.js';
import {cachedPhotos} from './cachedPhotos.js';
import {createSwitches, sendJson} from './switches.js';

const {STAND_IN_PHOTOS, STAND_IN_WEB_ROOT} = process.env;
const photosOf = STAND_IN_PHOTOS === '1' ? cachedPhotos : () => [];

async function openWorld({products = true} = {}) {
  const opened = {now: null, staffCount: 0, letThrough: createSwitches()};
  opened.shop = {
    db: await openDatabase({file: ':memory:'}),
    clock: () => opened.now ?? new Date(),
  };
  await openShop(opened.shop, 'demo');
  if (products) {
    await seedDemo(opened.shop, {photosOf});
  }
  const logger = {level: 'error', stream: process.stderr};
  opened.app = await buildApp({
    ...opened.shop,
    settings: {webRoot: STAND_IN_WEB_ROOT, logger},
  });
  await opened.app.ready();
  return opened;
}

let world = await openWorld();

// An old world is left to the garbage collector, so that its slow requests end there unseen.
const CONTROLS = {
  async reset(options) {
    world = await openWorld(options);
  },
  switches(switches) {
    world.letThrough = createSwitches(switches);
  },
  async staff() {
    world.staffCount += 1;
    const account = {
      email: `staff${world.staffCount}@example.com`,
      name: 'Salma Staff',
      password: newToken(),
    };
    await addStaff(world.shop, account);
    return {...(await signIn(world.shop, account)), password: account.password};
  },
  points: ({userId, delta}) =>
    write(world.shop, tx => addPoints(tx, {userId, delta, reason: 'purchase'})),
  async clock({now}) {
    world.now = new Date(now);
    await runSubscriptionJob(world.shop, world.app.log);
  },
};

async function handle(request, response) {
  // A client silently resends a request that fails on a reused connection, which would undo a switch.
  response.setHeader('connection', 'close');
  const control = CONTROLS[/^\/stand-in\/(\w+)$/.exec(request.url)?.[1]];
  if (control) {
    const body = await json(request).catch(() => ({}));
    sendJson(response, 200, (await control(body)) ?? {});
    return;
  }
  const {app, letThrough} = world;
  if (await letThrough(request, response)) {
    app.routing(request, response);
  }
}

const server = createServer((request, response) =>
  handle(request, response).catch(error =>
    sendJson(response, 500, {message: error.stack}),
  ),
);
server.listen(0, '127.0.0.1', () =>
  console.log(`http://127.0.0.1:${server.address().port}`),
);
process.stdin.on('end', () => process.exit()).resume();
