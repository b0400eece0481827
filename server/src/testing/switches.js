import {setTimeout as sleep} from 'node:timers/promises';
import {REFUSALS} from '@fragrance-shop/rules';

export function sendJson(response, status, body) {
  response
    .writeHead(status, {'content-type': 'application/json'})
    .end(JSON.stringify(body));
}

/** Faults to put between the app and the server. `times` limits how many requests meet them. */
export function createSwitches({
  path = '/',
  method,
  times = Infinity,
  slowMs,
  offline,
  silent,
  dropReply,
  refuse,
} = {}) {
  let timesLeft = times;
  const applies = request =>
    timesLeft > 0 &&
    request.url.startsWith(path) &&
    !request.url.startsWith('/app/') &&
    (!method || method.toUpperCase() === request.method);

  /** Resolves to whether the request should still reach the server. */
  return async function letThrough(request, response) {
    if (!applies(request)) {
      return true;
    }
    timesLeft -= 1;
    if (slowMs) {
      await sleep(slowMs);
    }
    if (offline) {
      request.socket.destroy();
    } else if (refuse) {
      const {status = 400, code = 'invalid_request', field} = refuse;
      sendJson(response, status, {code, message: REFUSALS[code], field});
    } else if (dropReply) {
      response.write = response.end = () => request.socket.destroy();
    }
    return !(offline || refuse || silent);
  };
}
