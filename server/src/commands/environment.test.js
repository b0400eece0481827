import assert from 'node:assert/strict';
import {join} from 'node:path';
import {test} from 'node:test';
import {CommandError} from './CommandError.js';
import {readNetwork, readStorage} from './environment.js';

const THIS_FILE = new URL(import.meta.url).pathname;

test('unset and empty settings both give the safe defaults', () => {
  const empty = {PORT: '', HOST: ' ', TRUST_PROXY: '', WEB_PREVIEW: ''};
  for (const env of [{}, empty, {TRUST_PROXY: '0', WEB_PREVIEW: 'false'}]) {
    assert.deepEqual(readNetwork(env), {
      host: '127.0.0.1',
      port: 3000,
      https: undefined,
      trustProxy: false,
      webPreview: false,
    });
  }
});

test('the demo and the real shop have separate folders in the data directory', () => {
  for (const kind of ['demo', 'real']) {
    assert.deepEqual(readStorage({XDG_DATA_HOME: '/data'}, kind), {
      file: join('/data/fragrance-shop', kind, 'shop.sqlite'),
    });
  }
});

test('TRUST_PROXY trusts nearby proxies or the listed ones, never everyone', () => {
  const trusted = TRUST_PROXY => readNetwork({TRUST_PROXY}).trustProxy;
  assert.deepEqual(trusted('1'), ['loopback', 'uniquelocal']);
  assert.deepEqual(trusted('127.0.0.0/8, ::1'), ['127.0.0.0/8', '::1']);
  assert.throws(() => trusted('0.0.0.0/0'), CommandError);
});

for (const [env, message] of [
  [{PORT: 'eighty'}, /^PORT must be a whole number/],
  [{PORT: '65536'}, /^PORT must be a whole number/],
  [{HOST: 'localhost:3000'}, /^HOST must be/],
  [
    {DATABASE_URL: 'mysql://shop:secret@localhost'},
    /^DATABASE_URL must start with postgres:\/\/\.$/,
  ],
  [{WEB_PREVIEW: 'please'}, /^WEB_PREVIEW must be 1 or 0/],
  [{TRUST_PROXY: 'nginx'}, /^TRUST_PROXY must be/],
  [{TLS_CERT: THIS_FILE}, /needs TLS_KEY/],
  [
    {TLS_CERT: THIS_FILE, TLS_KEY: `${THIS_FILE}.missing`},
    /^TLS_KEY must name/,
  ],
  [{TLS_CERT: THIS_FILE, TLS_KEY: THIS_FILE}, /not a PEM certificate/],
]) {
  test(`a bad ${Object.keys(env).join(' or ')} is explained: ${message}`, () => {
    assert.throws(() => readNetwork(env), {message});
  });
}
