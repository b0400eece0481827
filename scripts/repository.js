import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));

export const inRepository = (...parts) => join(root, ...parts);

export const readJson = path =>
  JSON.parse(readFileSync(inRepository(path), 'utf8'));

/** Runs npm at the root, and ends this process if it fails. */
export function runNpm(...args) {
  const {status} = spawnSync('npm', args, {
    cwd: root,
    // Progress goes to stderr, since `npm pack` prints its result on stdout.
    stdio: ['inherit', process.stderr, 'inherit'],
    shell: process.platform === 'win32',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
