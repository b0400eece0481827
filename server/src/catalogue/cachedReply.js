import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import {readCatalogue} from './snapshot.js';

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;

/** A handler for `replyOf(catalogue)`, written out and compressed once for each version. */
export function cachedReply(db, replyOf) {
  let cached = null;
  return async (request, reply) => {
    const catalogue = await readCatalogue(db);
    const tag = `"${catalogue.version}"`;
    reply.headers({
      etag: `W/${tag}`,
      vary: 'accept-encoding',
      'cache-control': 'no-cache',
    });
    if (request.headers['if-none-match']?.includes(tag)) {
      return reply.code(304).send();
    }
    if (cached?.version !== catalogue.version) {
      const json = Buffer.from(JSON.stringify(replyOf(catalogue)));
      cached = {
        version: catalogue.version,
        json,
        gzipped: promisify(gzip)(json),
      };
    }
    reply.type('application/json; charset=utf-8');
    if (!ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')) {
      return cached.json;
    }
    reply.header('content-encoding', 'gzip');
    return cached.gzipped;
  };
}
