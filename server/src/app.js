import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import {LIMITS} from '@fragrance-shop/rules';
import Fastify, {LogController} from 'fastify';
import helmet from 'helmet';
import {accountRoutes} from './accounts/routes.js';
import {addressRoutes} from './addresses/routes.js';
import {catalogueRoutes} from './catalogue/routes.js';
import {consultationRoutes} from './consultations/routes.js';
import {erasureRoutes} from './erasure/routes.js';
import {favouriteRoutes} from './favourites/routes.js';
import {mediaRoutes} from './media/routes.js';
import {orderRoutes} from './orders/routes.js';
import {PUBLIC, requireSignIn} from './platform/authentication.js';
import {logEachReply, privateLogger} from './platform/logging.js';
import {describeRoutes} from './platform/openApi.js';
import {readRequestsStrictly, sendRefusal} from './platform/requests.js';
import {reviewRoutes} from './reviews/routes.js';
import {rewardRoutes} from './rewards/routes.js';
import {settingsRoutes} from './settings/routes.js';
import {subscriptionRoutes} from './subscriptions/routes.js';

const FEATURES = [
  accountRoutes,
  addressRoutes,
  catalogueRoutes,
  consultationRoutes,
  erasureRoutes,
  favouriteRoutes,
  mediaRoutes,
  orderRoutes,
  reviewRoutes,
  rewardRoutes,
  settingsRoutes,
  subscriptionRoutes,
];

// Long enough to send the largest photo over a slow mobile link.
const REQUEST_TIMEOUT_MS = 5 * 60 * 1000;
// One entity fits in a few packets, and compressing it would cost more than it saves.
const COMPRESS_FROM_BYTES = 4096;

// Built once: Fastify's plugin for helmet parses the policy again at every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The web preview reads a picked photo as a data or blob address, and is served over plain HTTP on loopback.
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
});

async function api(app, {shop}) {
  requireSignIn(app, shop);
  app.addHook('onRequest', (request, reply, done) => {
    // Phones cache HTTP replies on disk. Routes that are the same for everyone replace this.
    reply.header('cache-control', 'no-store');
    done();
  });
  await app.register(rateLimit, {global: false});
  await describeRoutes(app);
  app.get('/health', {config: PUBLIC, schema: {summary: 'Liveness'}}, () => ({
    status: 'ok',
  }));
  for (const addRoutes of FEATURES) {
    addRoutes(app, shop);
  }
}

/** The server, ready to listen. The caller opens and closes `db`. */
export async function buildApp({db, clock, settings = {}}) {
  const {https, trustProxy, logger, webRoot} = settings;
  const app = Fastify({
    https,
    trustProxy,
    logger: privateLogger(logger),
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendRefusal,
  });
  logEachReply(app);
  readRequestsStrictly(app);
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, done),
  );
  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    globalDecompression: false,
  });
  await app.register(api, {shop: {db, clock}});
  if (webRoot) {
    const {serveWebPreview} = await import('./platform/webPreview.js');
    await serveWebPreview(app, webRoot);
  }
  return app;
}
