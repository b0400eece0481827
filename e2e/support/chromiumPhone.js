import {CONTROL_ROLES} from './controls.js';

const WAIT_MS = 20_000;
const SETTLE_MS = 150;

/** Queues behind the app's writes, each a few transactions long, so that a relaunch loses none. */
async function awaitStorage() {
  const database = await new Promise(resolve => {
    indexedDB.open('fragrance-shop').onsuccess = ({target}) =>
      resolve(target.result);
  });
  for (let turn = 0; turn < 8; turn += 1) {
    await new Promise(resolve => {
      const stores = database.objectStoreNames;
      database.transaction(stores, 'readwrite').oncomplete = resolve;
    });
  }
}

/** Lets a relaunch wait until the app has stored its last change, however slow the machine. */
function countOpenTransactions() {
  const {transaction} = IDBDatabase.prototype;
  window.openTransactions = 0;
  IDBDatabase.prototype.transaction = function counted(...args) {
    const opened = transaction.apply(this, args);
    window.openTransactions += 1;
    for (const end of ['complete', 'abort']) {
      opened.addEventListener(end, () => (window.openTransactions -= 1));
    }
    return opened;
  };
}

/** A toast's action is pressed once it has slid in; on a busy machine Playwright takes it for still too soon. */
async function awaitToast(control) {
  const toast = control.closest('[data-testid=toastAnimatedContainer]');
  while (
    toast &&
    control.isConnected &&
    getComputedStyle(toast).opacity !== '1'
  ) {
    await new Promise(requestAnimationFrame);
  }
}

/** The journeys' phone, in Chromium. app/src/testing/jestPhone.js is its twin. */
export async function chromiumPhone(browser, shop, options = {}) {
  const {
    language = 'en',
    width = 390,
    height = 844,
    ...browserOptions
  } = options;
  const context = await browser.newContext({
    viewport: {width, height},
    locale: language === 'ar' ? 'ar-EG' : 'en-GB',
    timezoneId: 'Africa/Cairo',
    hasTouch: true,
    ...browserOptions,
  });
  context.setDefaultTimeout(WAIT_MS);
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', error => errors.push(error));
  // Links out of the app are recorded, never followed.
  await page.addInitScript(() => {
    window.openedLinks = [];
    window.open = url => window.openedLinks.push(url);
  });
  await page.addInitScript(countOpenTransactions);

  const shown = locator =>
    locator
      .and(page.locator(':not([aria-hidden=true], [aria-hidden=true] *)'))
      .filter({visible: true});
  const text = words => shown(page.getByText(words, {exact: true}));
  const labelled = label => shown(page.getByLabel(label, {exact: true}));
  const field = label =>
    labelled(label).and(page.locator('input, textarea')).last();
  const control = (name, {role, index = -1, ...state} = {}) =>
    (role ? [role] : CONTROL_ROLES)
      .map(each => page.getByRole(each, {name, exact: true}))
      .reduce((all, each) => all.or(each))
      .and(page.locator(stateSelector(state)))
      .nth(index);

  const explained =
    step =>
    async (...args) => {
      try {
        return await step(...args);
      } catch (error) {
        const words = (await page.innerText('body')).replace(
          /\s*\n\s*/g,
          ' | ',
        );
        throw new Error(
          `${step.name}(${args[0]}) failed. ${errors.join(' ')}\nOn screen: ${words}`,
          {cause: error},
        );
      }
    };

  const steps = {
    async open(path = '/') {
      if (page.url().startsWith(shop.url)) {
        await page.waitForTimeout(SETTLE_MS);
        await page.evaluate(awaitStorage);
      }
      await page.goto(`${shop.url}/app${path}`);
      await page.getByRole('button').first().waitFor();
    },
    async tap(name, which) {
      await control(name, which).evaluate(awaitToast);
      await control(name, which).click();
    },
    doubleTap: name => control(name).dblclick(),
    type: (label, words) => field(label).fill(words),
    pressEnter: label => field(label).press('Enter'),
    async nudge(label, count) {
      const key =
        count > 0 === (language === 'ar') ? 'ArrowLeft' : 'ArrowRight';
      for (let step = 0; step < Math.abs(count); step += 1) {
        await control(label, {role: 'slider'}).press(key);
      }
    },
    async scrollToEnd() {
      // A virtualised list grows as it is scrolled.
      for (let pass = 0; pass < 4; pass += 1) {
        await page.evaluate(() =>
          document.querySelectorAll('div').forEach(box => {
            if (getComputedStyle(box).overflowY === 'auto') {
              box.scrollTop = box.scrollHeight;
            }
          }),
        );
        await page.waitForTimeout(SETTLE_MS);
      }
    },
    see: words => text(words).first().waitFor(),
    notSee: words => text(words).first().waitFor({state: 'detached'}),
    seeLabel: label => labelled(label).first().waitFor(),
    seeControl: (name, state) => control(name, state).waitFor(),
    notSeeControl: name => control(name).waitFor({state: 'detached'}),
    valueOf: label => field(label).inputValue(),
    seeLinkOpened: ({source}) =>
      page.waitForFunction(
        pattern =>
          window.openedLinks.some(url => new RegExp(pattern).test(url)),
        source,
      ),
    async setOffline(offline) {
      // The switch cuts the API but not the preview's own files, which a phone has installed.
      await shop.switches({offline});
      await page.evaluate(onLine => {
        Object.defineProperty(navigator, 'onLine', {
          value: onLine,
          configurable: true,
        });
        navigator.connection.dispatchEvent(new Event('change'));
      }, !offline);
    },
    returnToApp: () =>
      page.evaluate(() => {
        for (const value of ['hidden', 'visible']) {
          Object.defineProperty(document, 'visibilityState', {
            value,
            configurable: true,
          });
          document.dispatchEvent(new Event('visibilitychange'));
        }
      }),
  };

  return {
    ...Object.fromEntries(
      Object.entries(steps).map(([name, step]) => [name, explained(step)]),
    ),
    page,
    errors,
    close: () => context.close(),
  };
}

const stateSelector = state =>
  Object.entries(state)
    .map(([name, on]) =>
      on ? `[aria-${name}=true]` : `:not([aria-${name}=true])`,
    )
    .join('') || '*';
