// Lets `npm start` and `npm test` be the only command on a fresh or updated clone.
import {existsSync} from 'node:fs';
import {inRepository, readJson, runNpm} from './repository.js';

// npm writes this record of what it installed once an install has finished.
const INSTALL_RECORD = 'node_modules/.package-lock.json';

function matchesLockfile() {
  const installed = readJson(INSTALL_RECORD).packages;
  return Object.entries(readJson('package-lock.json').packages)
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, wanted]) =>
      path in installed
        ? installed[path].version === wanted.version
        : wanted.optional || wanted.devOptional,
    );
}

if (!existsSync(inRepository(INSTALL_RECORD)) || !matchesLockfile()) {
  console.error('Installing packages. The first time takes a few minutes.');
  runNpm('ci', '--include=dev', '--no-audit', '--no-fund');
}
