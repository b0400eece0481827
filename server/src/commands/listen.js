import {BlockList, isIPv6} from 'node:net';
import {CommandError} from './CommandError.js';

const SHUTDOWN_GRACE_MS = 10000;
const IDLE_SWEEP_MS = 50;

const LISTEN_ADVICE = {
  EADDRINUSE: 'the port is already in use. Stop what uses it, or set PORT',
  EACCES: 'this user may not use that port. Set PORT to 1024 or above',
  EADDRNOTAVAIL: 'this machine has no such address. Check HOST',
};

export function isLoopback(host) {
  const loopback = new BlockList();
  loopback.addSubnet('127.0.0.0', 8);
  loopback.addAddress('::1', 'ipv6');
  return (
    host === 'localhost' || loopback.check(host, isIPv6(host) ? 'ipv6' : 'ipv4')
  );
}

/** Resolves to the address that the server can be opened at. */
export async function listen(app, {host, port}) {
  try {
    return await app.listen({host, port});
  } catch (error) {
    if (!error.syscall) {
      throw error;
    }
    const advice = LISTEN_ADVICE[error.code] ?? `${error.code}. Check HOST`;
    throw new CommandError(`Cannot listen on ${host}:${port}: ${advice}.`);
  }
}

// The listeners stay, since Ctrl+C under npm delivers the signal twice.
export const stopSignal = () =>
  new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });

/** Takes no new requests, and gives those under way time to finish. */
export async function closeGracefully(app) {
  // A connection that was busy at first would otherwise be kept alive after its reply.
  const sweep = setInterval(
    () => app.server.closeIdleConnections(),
    IDLE_SWEEP_MS,
  );
  const deadline = setTimeout(
    () => app.server.closeAllConnections(),
    SHUTDOWN_GRACE_MS,
  );
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
