// Runs the server tests against a throwaway PostgreSQL cluster on loopback.
import {execFileSync, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';
import {inRepository} from './repository.js';

// Debian and Ubuntu keep the server programs off the PATH, in a folder per version.
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms() {
  const debianFolders = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS)
        .sort((a, b) => b - a)
        .map(version => join(DEBIAN_VERSIONS, version, 'bin'))
    : [];
  return [...process.env.PATH.split(delimiter), ...debianFolders].find(folder =>
    existsSync(join(folder, 'initdb')),
  );
}

/** PostgreSQL refuses to run as root, so root borrows the package's own account. */
function clusterOwner() {
  if (process.getuid() !== 0) {
    return {uid: process.getuid(), gid: process.getgid()};
  }
  const id = flag => Number(execFileSync('id', [flag, 'postgres']));
  return {uid: id('-u'), gid: id('-g')};
}

async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address();
  await once(listener.close(), 'close');
  return port;
}

const programs = findPrograms();
if (!programs) {
  console.error(
    'PostgreSQL was not found. Install it (on Debian: apt-get install postgresql), or put its initdb on the PATH.',
  );
  process.exit(1);
}

const owner = clusterOwner();
const port = await freePort();
const password = randomBytes(16).toString('hex');
const folder = mkdtempSync(join(tmpdir(), 'fragrance-postgres-'));
const postgres = (program, ...args) =>
  execFileSync(join(programs, program), ['--pgdata=data', ...args], {
    ...owner,
    cwd: folder,
  });

try {
  chownSync(folder, owner.uid, owner.gid);
  writeFileSync(join(folder, 'password'), password, {mode: 0o600});
  chownSync(join(folder, 'password'), owner.uid, owner.gid);
  postgres(
    'initdb',
    '--username=shop',
    '--pwfile=password',
    '--auth=scram-sha-256',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  postgres(
    'pg_ctl',
    'start',
    '--log=server.log',
    `--options=-h 127.0.0.1 -p ${port} -k '' -c fsync=off -c max_connections=300`,
  );

  const tests = spawn('npm', ['run', 'test:server'], {
    cwd: inRepository(),
    stdio: 'inherit',
    env: {
      ...process.env,
      TEST_DATABASE_URL: `postgres://shop:${password}@127.0.0.1:${port}/postgres`,
    },
  });
  // An interrupted run ends the tests first, so that the cluster is still removed.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => tests.kill(signal));
  }
  const [status] = await once(tests, 'exit');
  process.exitCode = status ?? 1;
} finally {
  if (existsSync(join(folder, 'data/postmaster.pid'))) {
    postgres('pg_ctl', 'stop', '--mode=immediate');
  }
  rmSync(folder, {recursive: true});
}
