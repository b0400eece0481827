import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {clientOf} from '../../testing/client.js';
import {PASSWORD, PRODUCT} from '../../testing/samples.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));
const OPEN_AT = /is open at (https?:\/\/[^/\s]+)/;

export const STAFF_EMAIL = 'owner@example.com';

/** The tests' client, over a real socket. */
export const clientAt = (origin, session) =>
  clientOf(
    {
      async inject({method, url, payload, headers}) {
        const reply = await fetch(origin + url, {
          method,
          body: payload && JSON.stringify(payload),
          headers: {
            ...(payload && {'content-type': 'application/json'}),
            ...headers,
          },
        });
        const body = await reply.text();
        return {statusCode: reply.status, body, json: () => JSON.parse(body)};
      },
    },
    session,
  );

/** Runs the command in a home folder of its own, with none of this shell's settings. */
export function cliSandbox({cli = CLI, env: sharedEnv} = {}) {
  const home = mkdtempSync(join(tmpdir(), 'fragrance-cli-'));
  const launched = [];

  function launch(args, env) {
    const child = spawn(process.execPath, [cli, ...args], {
      cwd: home,
      env: {HOME: home, XDG_DATA_HOME: home, PORT: '0', ...sharedEnv, ...env},
    });
    const output = {stdout: '', stderr: ''};
    child.stdout.on('data', text => (output.stdout += text));
    child.stderr.on('data', text => (output.stderr += text));
    const ended = once(child, 'close').then(([code]) => ({code, ...output}));
    const stop = (signal = 'SIGTERM') => {
      child.kill(signal);
      return ended;
    };
    launched.push(stop);
    return {child, output, ended, stop};
  }

  /** Resolves to `{code, stdout, stderr}` once the command ends. */
  function run(args, {env, input} = {}) {
    const {child, ended} = launch(args, env);
    child.stdin.end(input);
    return ended;
  }

  /** Resolves once `demo` or `serve` has printed its address. */
  async function start(command, env) {
    const {child, output, ended, stop} = launch([command], env);
    const url = await new Promise((resolve, reject) => {
      child.stdout.on('data', function findAddress() {
        const [, address] = OPEN_AT.exec(output.stdout) ?? [];
        if (address) {
          child.stdout.off('data', findAddress);
          resolve(address);
        }
      });
      ended.then(({stderr}) => reject(new Error(`No start: ${stderr}`)));
    });
    const guest = clientAt(url);
    const enter = async (path, body) =>
      clientAt(url, await guest.post(path, body));
    return {
      url,
      pid: child.pid,
      output,
      stop,
      guest,
      signIn: (email, password = PASSWORD) =>
        enter('/auth/login', {email, password}),
      signUp: email =>
        enter('/auth/signup', {name: 'Mona Adel', email, password: PASSWORD}),
    };
  }

  return {
    home,
    run,
    start,
    addStaff: (email = STAFF_EMAIL, password = PASSWORD) =>
      run(['add-staff', '--email', email, '--name', 'Shop Owner'], {
        input: `${password}\n`,
      }),
    async remove() {
      await Promise.all(launched.map(stop => stop('SIGKILL')));
      rmSync(home, {recursive: true});
    },
  };
}

export function testSandbox(t, options) {
  const sandbox = cliSandbox(options);
  t.after(sandbox.remove);
  return sandbox;
}

/** A running real shop with one product, a staff account and a customer. */
export async function openTradingShop(sandbox) {
  await sandbox.addStaff();
  const server = await sandbox.start('serve');
  const staff = await server.signIn(STAFF_EMAIL);
  return {
    server,
    staff,
    product: await staff.post('/products', PRODUCT),
    customer: await server.signUp('mona@example.com'),
  };
}
