import {existsSync, rmSync, writeFileSync} from 'node:fs';
import {resolve} from 'node:path';
import Database from 'better-sqlite3';
import {CommandError} from './CommandError.js';
import {readStorage} from './environment.js';

// SQLite would fill an existing empty file, so the name is claimed first.
function claim(target) {
  try {
    writeFileSync(target, '', {flag: 'wx'});
  } catch (error) {
    throw new CommandError(
      error.code === 'EEXIST'
        ? `${target} already exists, and a backup never overwrites.`
        : `Cannot create ${target} (${error.code}).`,
    );
  }
}

// One read transaction: the copy is of a single moment, and holds up no order.
function copyDatabase(file, target) {
  const source = new Database(file, {fileMustExist: true});
  try {
    source.prepare('vacuum into ?').run(target);
  } finally {
    source.close();
  }
}

export function backupCommand(env, {positionals}) {
  if (positionals.length !== 1) {
    throw new CommandError('backup needs the name of one new file.');
  }
  const {file} = readStorage(env, 'real');
  if (!file) {
    throw new CommandError('Back up a PostgreSQL shop with pg_dump.');
  }
  if (!existsSync(file)) {
    throw new CommandError(`There is no shop at ${file}. Check DATA_DIR.`);
  }
  const target = resolve(positionals[0]);
  claim(target);
  try {
    copyDatabase(file, target);
  } catch (error) {
    rmSync(target);
    throw new CommandError(`The backup failed: ${error.message}`);
  }
  console.log(`Backed up ${file} to ${target}.`);
}
