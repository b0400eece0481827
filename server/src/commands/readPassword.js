import {createInterface} from 'node:readline';
import {CommandError} from './CommandError.js';

/** Asks twice at a terminal; otherwise takes the first line of standard input. */
export async function readPassword() {
  const atTerminal = Boolean(process.stdin.isTTY);
  // With no output stream, readline still edits the line but echoes nothing.
  const input = createInterface({
    input: process.stdin,
    terminal: atTerminal,
    historySize: 0,
  });
  const lines = input[Symbol.asyncIterator]();

  async function ask(prompt) {
    process.stderr.write(prompt);
    const {value, done} = await lines.next();
    process.stderr.write('\n');
    if (done) {
      throw new CommandError('Cancelled; nothing was changed.');
    }
    return value;
  }

  try {
    if (!atTerminal) {
      return (await lines.next()).value ?? '';
    }
    const password = await ask('Password: ');
    if (password !== (await ask('Password again: '))) {
      throw new CommandError('The two passwords differ; nothing was changed.');
    }
    return password;
  } finally {
    input.close();
  }
}
