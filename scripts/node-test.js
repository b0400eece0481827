// Node 20's test runner takes no globs, and given a folder it also runs support files.
import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';

const [folder, ...flags] = process.argv.slice(2);
const files = readdirSync(folder, {recursive: true})
  .filter(file => file.endsWith('.test.js'))
  .map(file => join(folder, file));

const {status} = spawnSync(
  process.execPath,
  ['--test', '--test-reporter=spec', ...flags, ...files],
  {stdio: 'inherit'},
);
process.exit(status ?? 1);
