import {ID_PATTERN} from '@fragrance-shop/rules';
import {z} from 'zod';
import {notFound, parseOrRefuse, Refusal} from './refusal.js';

/** An id that could not exist is not found, like one that does not. */
export const idParams = (name = 'id') =>
  z.object({[name]: z.string().regex(ID_PATTERN, {error: 'not_found'})});

/** A PATCH body: any of `schema`'s fields. They are checked once merged with the stored ones. */
export const changesTo = schema =>
  z.object(
    Object.fromEntries(
      Object.keys(schema.shape).map(field => [field, z.unknown().optional()]),
    ),
  );

const CODE_BY_STATUS = {
  404: 'not_found',
  413: 'request_too_large',
  414: 'not_found',
  415: 'not_json',
  429: 'too_many_requests',
};

function asRefusal(error) {
  if (error instanceof Refusal) {
    return error;
  }
  const isCallersFault = error.statusCode >= 400 && error.statusCode < 500;
  return new Refusal(
    isCallersFault
      ? (CODE_BY_STATUS[error.statusCode] ?? 'invalid_request')
      : 'server_error',
  );
}

export function sendRefusal(error, request, reply) {
  const {statusCode, body} = asRefusal(error);
  if (statusCode >= 500) {
    request.log.error({err: error}, 'request failed');
  }
  reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(body);
}

// HTTP clients name a content type even when they send nothing, as with DELETE /me.
const unlessEmpty = parse => (request, text, done) =>
  text === '' ? done(null, undefined) : parse(request, text, done);

/** Bodies are JSON checked by zod, and every failure is answered as a refusal. */
export function readRequestsStrictly(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    unlessEmpty(app.getDefaultJsonParser('error', 'error')),
  );
  app.addContentTypeParser(
    '*',
    {parseAs: 'string'},
    unlessEmpty((request, text, done) => done(new Refusal('not_json'))),
  );
  app.setValidatorCompiler(({schema}) => input => {
    try {
      return {value: parseOrRefuse(schema, input)};
    } catch (error) {
      return {error};
    }
  });
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) =>
    sendRefusal(notFound(), request, reply),
  );
}
