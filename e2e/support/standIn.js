import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {shopClient} from './shopClient.js';

/** Starts the real server in memory, behind its switches, and returns a client for it. */
export async function startStandIn(repositoryRoot, env = {}) {
  const server = spawn(process.execPath, ['server/src/testing/standIn.js'], {
    cwd: repositoryRoot,
    env: {...process.env, ...env},
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  const [url] = await Promise.race([
    once(createInterface({input: server.stdout}), 'line'),
    exited.then(() => Promise.reject(new Error('The stand-in did not start.'))),
  ]);

  const client = shopClient(url);
  const control = (route, body = {}) =>
    client.call('POST', `/stand-in/${route}`, body);
  return {
    ...client,
    reset: ({products} = {}) => control('reset', {products}),
    switches: switches => control('switches', switches),
    staff: () => control('staff'),
    givePoints: ({user}, delta) => control('points', {userId: user.id, delta}),
    setClock: now => control('clock', {now}),
    async stop() {
      server.kill();
      await exited;
    },
  };
}
