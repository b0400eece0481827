import {setImmediate as letRequestsIn} from 'node:timers/promises';
import {write} from '../platform/write.js';
import {cairoDate} from './calendar.js';
import {shipIfDue} from './shipments.js';

const EVERY_MS = 60 * 1000;

/** Makes every order that is due. Safe to repeat, and to run on several servers at once. */
export async function runSubscriptionJob(shop, log, signal) {
  const due = await shop.db
    .selectFrom('subscriptions')
    .select('id')
    .where('status', '=', 'active')
    .where('nextShipDate', '<=', cairoDate(shop.clock()))
    .execute();
  for (const {id} of due) {
    if (signal?.aborted) {
      return;
    }
    // One that fails stays due for the next run, and does not hold up the rest.
    await write(shop, tx => shipIfDue(tx, id)).catch(err =>
      log.error({err, subscriptionId: id}, 'subscription order failed'),
    );
    await letRequestsIn();
  }
}

/** Runs the job now and every minute. Returns a function that stops it and waits for it. */
export function startSubscriptionJob(shop, log) {
  const stopping = new AbortController();
  let running = null;
  const run = () => {
    running ??= runSubscriptionJob(shop, log, stopping.signal)
      .catch(err => log.error({err}, 'subscription job failed'))
      .finally(() => {
        running = null;
      });
  };
  const timer = setInterval(run, EVERY_MS);
  run();
  return async () => {
    clearInterval(timer);
    stopping.abort();
    await running;
  };
}
