import {watchForeground} from './network';

const POLL_EVERY_MS = 30_000;

/**
 * Push with no vendor: while the app is open, it asks `shop` what has changed. `shop` has
 * `saveDevice()`, `removeDevice()`, `takeChanges()` and `watchReconnect(listener)`.
 */
export function createPushService(shop) {
  const handlers = new Set();
  let session = null;

  async function poll(current) {
    if (current.isPolling) {
      current.isBehind = true;
      return;
    }
    current.isPolling = true;
    do {
      current.isBehind = false;
      const [changes, hasDevice] = await Promise.all([
        shop.takeChanges(),
        current.hasDevice || shop.saveDevice(),
      ]);
      current.hasDevice = hasDevice;
      if (session !== current) {
        return;
      }
      changes.forEach(change => handlers.forEach(handler => handler(change)));
    } while (current.isBehind);
    current.isPolling = false;
  }

  function stopPolling() {
    session?.stop();
    session = null;
  }

  return {
    register(userId) {
      if (session?.userId === userId) {
        return;
      }
      stopPolling();
      const current = {userId};
      let timer;
      const setOpen = isOpen => {
        clearInterval(timer);
        if (isOpen) {
          timer = setInterval(() => poll(current), POLL_EVERY_MS);
          poll(current);
        }
      };
      const watchers = [
        watchForeground(setOpen),
        shop.watchReconnect(() => poll(current)),
      ];
      current.stop = () => {
        setOpen(false);
        watchers.forEach(unwatch => unwatch());
      };
      session = current;
      setOpen(true);
    },

    /** `handler` gets `{order, status, at}`. Polling ends when the last handler is removed. */
    onStatusChange(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
        if (handlers.size === 0) {
          stopPolling();
        }
      };
    },

    async unregister() {
      stopPolling();
      await shop.removeDevice();
    },
  };
}
