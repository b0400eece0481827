import {extname, sep} from 'node:path';
import fastifyStatic from '@fastify/static';
import {notFound} from './refusal.js';

function setHeaders(reply, path) {
  // The build names each file in assets/ after its content.
  const isHashed = path.split(sep).at(-2) === 'assets';
  reply.header(
    'cache-control',
    isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

async function files(app, {root}) {
  await app.register(fastifyStatic, {root, cacheControl: false, setHeaders});
  // Screens have paths but no files: the app opens and finds its own way there.
  app.setNotFoundHandler((request, reply) => {
    const [path] = request.url.split('?');
    if (extname(path) || !['GET', 'HEAD'].includes(request.method)) {
      throw notFound();
    }
    return reply.sendFile('index.html');
  });
}

export async function serveWebPreview(app, root) {
  for (const path of ['/', '/app']) {
    app.get(path, (request, reply) => reply.redirect('/app/'));
  }
  await app.register(files, {prefix: '/app', root});
}
