import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync, statSync} from 'node:fs';
import {request} from 'node:http';
import {get as getSecurely} from 'node:https';
import {dirname, join} from 'node:path';
import {json} from 'node:stream/consumers';
import {test} from 'node:test';
import {seedDemo} from '../../demo/seed.js';
import {PASSWORD} from '../testing/samples.js';
import {readStorage} from './environment.js';
import {withShop} from './storage.js';
import {testSandbox} from './testing/cliProcess.js';

function assertRefused({code, stderr}, message) {
  assert.equal(code, 1);
  assert.match(stderr, message);
  assert.doesNotMatch(stderr, /\n\s+at /);
}

test('--help lists the commands, and a mistake is explained', async t => {
  const {run} = testSandbox(t);
  const help = await run(['--help']);
  assert.equal(help.code, 0);
  assert.match(help.stdout, /demo[^]+serve[^]+add-staff[^]+backup FILE/);
  assertRefused(await run(['sevre']), /no command "sevre"[^]+Usage/);
  assertRefused(await run(['serve', '--port=80']), /Unknown option '--port'/);
});

test('serve opens an empty real shop in a private folder, and keeps its port and kind', async t => {
  const {home, run, start} = testSandbox(t);
  const {guest, url, output} = await start('serve');

  assert.deepEqual((await guest.get('/products')).items, []);
  assert.equal((await guest.get('/notes')).items.length, 54);
  await assert.rejects(guest.get('/app/'), {status: 404});

  const file = join(home, 'fragrance-shop/real/shop.sqlite');
  assert.ok(output.stdout.includes(file));
  for (const path of [dirname(file), file, `${file}-wal`]) {
    assert.match(statSync(path).mode.toString(8), /00$/, path);
  }

  assertRefused(
    await run(['serve'], {env: {PORT: new URL(url).port}}),
    /already in use/,
  );
  assertRefused(
    await run(['demo'], {env: {DATA_DIR: dirname(file)}}),
    /a real shop/,
  );
  assertRefused(await run(['serve'], {env: {DATA_DIR: file}}), /Cannot open/);
});

test('serve refuses to face the network without HTTPS', async t => {
  const {run} = testSandbox(t);
  assertRefused(
    await run(['serve'], {env: {HOST: '0.0.0.0'}}),
    /TLS_CERT and TLS_KEY, or TRUST_PROXY/,
  );
});

test('serve speaks HTTPS with its own certificate', async t => {
  const {home, start} = testSandbox(t);
  execFileSync(
    'openssl',
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=shop -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem'.split(
      ' ',
    ),
    {cwd: home, stdio: 'pipe'},
  );
  const {url} = await start('serve', {
    TLS_CERT: 'cert.pem',
    TLS_KEY: 'key.pem',
  });

  const ca = readFileSync(join(home, 'cert.pem'));
  const [reply] = await once(getSecurely(`${url}/health`, {ca}), 'response');
  assert.deepEqual(await json(reply), {status: 'ok'});
});

test('SIGTERM lets a request that is under way finish', async t => {
  const server = await testSandbox(t).start('serve');
  const signUp = request(`${server.url}/auth/signup`, {
    method: 'POST',
    headers: {'content-type': 'application/json', expect: '100-continue'},
  });
  await once(signUp, 'continue');

  const stopped = server.stop();
  await assert.rejects(async () => {
    for (let tries = 0; tries < 10000; tries++) {
      await server.guest.get('/health');
    }
  });
  const email = 'mona@example.com';
  signUp.end(JSON.stringify({name: 'Mona', email, password: PASSWORD}));

  const [reply] = await once(signUp, 'response');
  assert.equal((await json(reply)).user.email, email);
  const {code, stdout} = await stopped;
  assert.equal(code, 0);
  assert.ok(!stdout.includes(email));
});

test('demo prints working sign-ins at every start, and serve refuses its data', async t => {
  const {home, run, start} = testSandbox(t);
  // Stocked beforehand without pictures, which are slow to draw.
  const storage = readStorage({XDG_DATA_HOME: home}, 'demo');
  await withShop(storage, 'demo', shop => seedDemo(shop, {photosOf: () => []}));

  for (const signal of ['SIGINT', 'SIGTERM']) {
    const demo = await start('demo');
    assertRefused(
      await run(['demo'], {env: {PORT: new URL(demo.url).port}}),
      /already in use/,
    );
    const roles = [];
    for (const [, email, password] of demo.output.stdout.matchAll(
      /(\S+@\S+) +(\S+)/g,
    )) {
      roles.push((await demo.signIn(email, password)).user.role);
    }
    assert.deepEqual(roles, ['staff', 'customer']);
    assert.equal((await demo.guest.get('/products')).items.length, 24);
    assert.equal((await demo.stop(signal)).code, 0);
  }

  assertRefused(
    await run(['serve'], {env: {DATA_DIR: dirname(storage.file)}}),
    /a demo shop/,
  );
});
