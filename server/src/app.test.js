import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {sql} from 'kysely';
import {refused} from './testing/client.js';
import {customScent, PASSWORD} from './testing/samples.js';
import {openTestShop} from './testing/testShop.js';

test('replies carry security headers, and private ones are never cached', async t => {
  const {staff} = await openTestShop(t);
  const {headers} = await staff.inject({url: '/me'});
  assert.equal(headers['cache-control'], 'no-store');
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.match(headers['content-security-policy'], /script-src 'self';/);
  assert.match(headers['strict-transport-security'], /max-age/);
});

test('the log names routes and failures, but no person, token or query', async t => {
  const lines = [];
  const shop = await openTestShop(t, {
    settings: {logger: {stream: {write: line => lines.push(line)}}},
  });
  const mona = await shop.customer();
  await mona.buy([customScent()]);
  await shop.staff.get('/admin/orders?q=01001234567');
  await refused(shop.guest.get(`/${mona.user.email}`), 404, 'not_found');
  await sql`drop table favourites`.execute(shop.db);
  await refused(mona.get('/favourites'), 500, 'server_error');
  const log = lines.join('');
  assert.match(log, /"route":"\/admin\/orders"/);
  assert.match(log, /"stack":".*favourites/);
  for (const secret of [
    mona.token,
    mona.user.email,
    PASSWORD,
    'Mona',
    '1001234567',
    '127.0.0.1',
  ]) {
    assert.ok(!log.includes(secret), secret);
  }
});

test('the OpenAPI description comes from the schemas that check requests', async t => {
  const {paths} = await (await openTestShop(t)).guest.get('/openapi.json');
  const {requestBody, security} = paths['/orders'].post;
  assert.deepEqual(requestBody.content['application/json'].schema.required, [
    'items',
    'address',
    'expectedTotal',
  ]);
  assert.deepEqual(
    [security, paths['/products'].get.security],
    [[{bearer: []}], []],
  );
});

test('the web preview is served only when asked for, and deep links open it', async t => {
  await refused((await openTestShop(t)).guest.get('/app/'), 404, 'not_found');
  const folder = mkdtempSync(join(tmpdir(), 'fragrance-web-'));
  t.after(() => rmSync(folder, {recursive: true}));
  const webRoot = join(folder, 'dist');
  mkdirSync(join(webRoot, 'assets'), {recursive: true});
  writeFileSync(join(webRoot, 'index.html'), 'the app');
  writeFileSync(join(webRoot, 'assets/main.js'), 'the code');
  writeFileSync(join(folder, 'outside.txt'), 'private');
  const {guest} = await openTestShop(t, {settings: {webRoot}});
  const open = url => guest.inject({url});

  assert.equal((await open('/')).headers.location, '/app/');
  for (const url of ['/app/', '/app/product/nile-dusk?from=a.b']) {
    const {statusCode, body, headers} = await open(url);
    assert.deepEqual(
      [statusCode, body, headers['cache-control']],
      [200, 'the app', 'no-cache'],
    );
  }
  assert.match(
    (await open('/app/assets/main.js')).headers['cache-control'],
    /immutable/,
  );
  await refused(guest.get('/app/assets/old.js'), 404, 'not_found');
  assert.notEqual((await open('/app/..%2foutside.txt')).body, 'private');
});
