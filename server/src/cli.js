#!/usr/bin/env node
import {parseArgs} from 'node:util';
import {addStaffCommand} from './commands/addStaff.js';
import {backupCommand} from './commands/backup.js';
import {CommandError} from './commands/CommandError.js';
import {HELP} from './commands/help.js';
import {demoCommand, serveCommand} from './commands/serve.js';

const COMMANDS = new Map([
  ['demo', {run: demoCommand}],
  ['serve', {run: serveCommand}],
  [
    'add-staff',
    {
      run: addStaffCommand,
      options: {email: {type: 'string'}, name: {type: 'string'}},
    },
  ],
  ['backup', {run: backupCommand, allowPositionals: true}],
]);

async function main([name, ...args]) {
  if ([name, ...args].some(arg => arg === '--help' || arg === '-h')) {
    return console.log(HELP);
  }
  if (!COMMANDS.has(name)) {
    const problem = name ? `There is no command "${name}".` : 'Name a command.';
    throw new CommandError(`${problem}\n\n${HELP}`);
  }
  const {run, ...grammar} = COMMANDS.get(name);
  return run(process.env, parseArgs({args, ...grammar}));
}

// Databases and backups hold personal data, so only this user may read what is written.
process.umask(0o077);

try {
  await main(process.argv.slice(2));
} catch (error) {
  const isExpected =
    error instanceof CommandError || /^ERR_PARSE_ARGS/.test(error.code);
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
}
