import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {buildApp} from '../app.js';
import {startSubscriptionJob} from '../subscriptions/job.js';
import {CommandError} from './CommandError.js';
import {readNetwork, readStorage} from './environment.js';
import {closeGracefully, isLoopback, listen, stopSignal} from './listen.js';
import {describeStorage, withShop} from './storage.js';

const WEB_BUILD = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const COMMAND_FOR_KIND = {demo: 'demo', real: 'serve'};

// The phones need only the API, so a missing preview does not stop the shop.
function findWebPreview() {
  if (existsSync(join(WEB_BUILD, 'index.html'))) {
    return WEB_BUILD;
  }
  console.error('The web preview is not built. `npm run build` makes it.');
  return undefined;
}

const withShopOfKind = (storage, kind, work) =>
  withShop(storage, kind, (shop, foundKind) => {
    if (foundKind !== kind) {
      throw new CommandError(
        `There is a ${foundKind} shop in ${describeStorage(storage)}. Run "${COMMAND_FOR_KIND[foundKind]}" for it, or keep the ${kind} shop somewhere else.`,
      );
    }
    return work(shop);
  });

/** Serves until SIGINT or SIGTERM. `whenListening` resolves to more lines to print. */
async function runServer(
  shop,
  {title, storage, network, logger, whenListening},
) {
  const {https, trustProxy, webPreview} = network;
  const webRoot = webPreview ? findWebPreview() : undefined;
  const settings = {https, trustProxy, logger, webRoot};
  const app = await buildApp({...shop, settings});
  const stopped = stopSignal();
  let stopJob;
  try {
    const address = await listen(app, network);
    const lines = [
      `${title} is open at ${address}${webRoot ? '/app/' : ''}`,
      `Data: ${describeStorage(storage)}`,
      ...((await whenListening?.()) ?? []),
    ];
    console.log(lines.join('\n'));
    stopJob = startSubscriptionJob(shop, app.log);
    await stopped;
  } finally {
    await Promise.all([stopJob?.(), closeGracefully(app)]);
  }
}

export function serveCommand(env) {
  const storage = readStorage(env, 'real');
  const network = readNetwork(env);
  if (!isLoopback(network.host) && !network.https && !network.trustProxy) {
    throw new CommandError(
      `HOST=${network.host} would send passwords over the network unencrypted. Set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a proxy that serves HTTPS.`,
    );
  }
  return withShopOfKind(storage, 'real', shop =>
    runServer(shop, {title: 'The shop', storage, network, logger: true}),
  );
}

export async function demoCommand(env) {
  const storage = readStorage(env, 'demo');
  const network = {...readNetwork(env), webPreview: true};
  const {resetDemoSignIns, seedDemo} = await import('../../demo/seed.js');
  await withShopOfKind(storage, 'demo', async shop => {
    console.log('Stocking the demo shop. The first start draws its pictures.');
    await seedDemo(shop);
    await runServer(shop, {
      title: 'The demo shop',
      storage,
      network,
      logger: {level: 'warn'},
      // Only once the port is ours, so that a second start cannot lock out a running demo.
      whenListening: async () => [
        'Sign in with (the passwords change at each start):',
        ...(await resetDemoSignIns(shop)).map(
          ({role, email, password}) =>
            `  ${role.padEnd(9)} ${email.padEnd(21)} ${password}`,
        ),
      ],
    });
  });
}
