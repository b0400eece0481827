// Installs the shop outside the checkout, as an owner would, and opens its demo.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {cpSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {pathToFileURL} from 'node:url';
import {testSandbox} from '../server/src/commands/testing/cliProcess.js';
import {inRepository} from './repository.js';

const SQLITE_BINARY =
  'node_modules/better-sqlite3/build/Release/better_sqlite3.node';

const scratch = mkdtempSync(join(tmpdir(), 'fragrance-package-'));
after(() => rmSync(scratch, {recursive: true}));

const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--prefer-offline', '--loglevel=error'], {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

function install(source, ...flags) {
  const prefix = mkdtempSync(join(scratch, 'install-'));
  npm(prefix, 'install', source, `--prefix=${prefix}`, '--no-audit', ...flags);
  return prefix;
}

async function assertDemoServes(t, prefix) {
  const files = readdirSync(
    join(prefix, 'node_modules/fragrance-shop/server'),
    {
      recursive: true,
    },
  );
  assert.deepEqual(
    files.filter(file => /\.test\.js$|testing/.test(file)),
    [],
  );

  const {url, guest, stop} = await testSandbox(t, {
    cli: join(prefix, 'node_modules/.bin/fragrance-shop'),
  }).start('demo');
  const [product] = (await guest.get('/products')).items;
  const page = await (await fetch(url)).text();
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(page);
  for (const [path, type] of [
    [`/media/${product.photoKeys[0]}`, /image\/webp/],
    [script, /javascript/],
  ]) {
    const reply = await fetch(url + path);
    assert.match(reply.headers.get('content-type'), type);
    assert.ok((await reply.arrayBuffer()).byteLength > 0);
  }
  assert.equal((await stop()).code, 0);
}

test('installed from npm pack, the demo serves the API and the web preview', async t => {
  const tarball = npm(inRepository(), 'pack', `--pack-destination=${scratch}`)
    .trim()
    .split('\n')
    .at(-1);
  // Where no prebuilt SQLite can be fetched it takes minutes to compile, so the checkout's is lent.
  const prefix = install(join(scratch, tarball), '--ignore-scripts');
  cpSync(inRepository(SQLITE_BINARY), join(prefix, SQLITE_BINARY));
  await assertDemoServes(t, prefix);
});

// This one runs every install script, since `prepare` is what builds the preview.
test('installed from a git URL at the last commit, it does the same', t =>
  assertDemoServes(t, install(`git+${pathToFileURL(inRepository())}`)));
