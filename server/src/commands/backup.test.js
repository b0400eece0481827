import assert from 'node:assert/strict';
import {
  existsSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {bottle} from '../testing/samples.js';
import {clientAt, openTradingShop, testSandbox} from './testing/cliProcess.js';

test('a backup taken while orders arrive restores as a working shop', async t => {
  const sandbox = testSandbox(t);
  const {product, customer} = await openTradingShop(sandbox);
  const first = await customer.buy([bottle(product)]);

  let backup;
  sandbox.run(['backup', 'monday.sqlite']).then(result => (backup = result));
  while (!backup) {
    await customer.buy([bottle(product)]);
  }
  assert.equal(backup.code, 0, backup.stderr);
  const copy = join(sandbox.home, 'monday.sqlite');
  assert.match(statSync(copy).mode.toString(8), /600$/);

  renameSync(copy, join(sandbox.home, 'shop.sqlite'));
  const restored = await sandbox.start('serve', {DATA_DIR: sandbox.home});
  const returning = clientAt(restored.url, customer);
  assert.deepEqual(await returning.get(`/orders/${first.id}`), first);
  const kept = await returning.getAll('/orders?limit=100');
  const next = await returning.buy([bottle(product)]);
  assert.equal(next.number, first.number + kept.length);
});

test('backup never overwrites, and never copies a shop that is not there', async t => {
  const {home, run, addStaff} = testSandbox(t);
  async function assertRefused(message, options) {
    const {code, stderr} = await run(['backup', 'copy'], options);
    assert.equal(code, 1);
    assert.match(stderr, message);
  }
  const copy = join(home, 'copy');

  await assertRefused(/no shop at/);
  await assertRefused(/pg_dump/, {
    env: {DATABASE_URL: 'postgres://localhost/shop'},
  });
  assert.ok(!existsSync(copy));

  await addStaff();
  writeFileSync(copy, '');
  await assertRefused(/never overwrites/);
  assert.equal(readFileSync(copy, 'utf8'), '');
});
