// Paths, query strings, addresses and a database error's details can all name a person,
// so the log gets only the route's pattern and the error's stack.
const serializers = {
  req: request => ({method: request.method, route: request.routeOptions.url}),
  err: ({name, code, stack}) => ({type: name, code, stack}),
};

/** `logger` is false, true or pino's options. */
export const privateLogger = logger =>
  Boolean(logger) && {...(logger === true ? {} : logger), serializers};

export function logEachReply(app) {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        req: request,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'answered',
    );
    done();
  });
}
