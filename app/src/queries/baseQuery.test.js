import {journey} from '#journey';

const DEADLINE_MS = 15_000;

journey(
  'a silent shop shows a spinner, is given up on at 15 s, and Retry recovers',
  async ({phone, shop}) => {
    // The sockets need real timers, so the deadlines are fired by hand.
    // A jest.spyOn here would make Testing Library take the timers for fake ones.
    const realSetTimeout = setTimeout;
    const deadlines = [];
    globalThis.setTimeout = (expire, ms, ...rest) => {
      if (ms === DEADLINE_MS) {
        deadlines.push(expire);
      }
      return realSetTimeout(expire, ms, ...rest);
    };
    try {
      await shop.switches({silent: true});
      await phone.open('/catalogue');
      await phone.seeLabel('Loading');
    } finally {
      globalThis.setTimeout = realSetTimeout;
    }

    deadlines.forEach(expire => expire());
    await phone.see('The shop is taking too long to answer. Please try again.');

    await shop.switches({});
    await phone.tap('Retry');
    await phone.see('Nile Dusk');
    await phone.notSee('Offline');
  },
);
