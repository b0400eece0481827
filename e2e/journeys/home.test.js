import {journey} from '#journey';
import {openSignedIn} from '../support/steps.js';

const TILES = [
  'Create your scent',
  'Mix Two',
  'Discovery Box',
  'Subscription',
  'Consultation',
];

journey('every tile on Home leads to its screen', async ({phone, shop}) => {
  await openSignedIn(phone, await shop.signUp());
  for (const title of TILES) {
    await phone.tap(new RegExp(`^${title}\\. `));
    await phone.notSee('Find your scent');
    await phone.see(title);
    await phone.tap('Back', {index: 0});
  }
  await phone.tap('Start creating');
  await phone.seeControl('Next');
});

journey('Home leads to a family and to a featured product', async ({phone}) => {
  await phone.open();
  await phone.tap(/^Woody\. /);
  await phone.seeControl('Woody', {checked: true});
  await phone.see('8 fragrances');
  await phone.tap('All');
  await phone.see('24 fragrances');

  await phone.tap('Home');
  await phone.tap(/^Woody\. /);
  await phone.see('8 fragrances');
  await phone.tap('Home');
  await phone.tap('See all');
  await phone.see('24 fragrances');

  await phone.tap('Home');
  await phone.tap(/^Khan Nights, /);
  await phone.seeControl(/^Add to cart/);
});

journey(
  'Home keeps its WhatsApp button when the shop cannot load',
  async ({phone, shop}) => {
    await shop.switches({path: '/products', refuse: {status: 500}});
    await phone.open();
    await phone.see("We couldn't load this");
    await phone.tap('Chat on WhatsApp');
    await phone.seeLinkOpened(/447700900123/);

    await shop.switches({});
    await phone.tap('Retry');
    await phone.see('Nile Dusk');
  },
);

journey(
  'a shop with no products says so on each screen that would list them',
  async ({phone}) => {
    await phone.open();
    await phone.see(/^The first bottles are on their way/);
    await phone.tap('Catalogue');
    await phone.see('Our shelves are being filled');
    await phone.open('/mix');
    await phone.see('Nothing to mix yet');
    await phone.open('/discovery-box');
    await phone.see('No boxes right now');
  },
  {products: false},
);
