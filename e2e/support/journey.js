import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {launchChromium, startPreview} from './chromium.js';
import {chromiumPhone} from './chromiumPhone.js';

let browser;
let shop;

before(async () => {
  [browser, shop] = await Promise.all([launchChromium(), startPreview()]);
});
after(() => Promise.all([browser?.close(), shop?.stop()]));

/**
 * Runs a journey on a fresh install against a fresh shop; an uncaught error in the page fails it.
 * Under Jest, `#journey` resolves to this file's twin, so each journey runs on the phone presets too.
 */
export function journey(name, steps, {products, ...options} = {}) {
  test(name, async () => {
    await shop.reset({products});
    const phone = await chromiumPhone(browser, shop, options);
    try {
      await steps({phone, shop});
      assert.deepEqual(phone.errors, []);
    } finally {
      await phone.close();
    }
  });
}
