import {journey} from '#journey';
import {addExtremeProducts, LEAST, MOST} from '../support/extremeProducts.js';

const SUMMARY =
  'Opens with saffron and bergamot, warms into frankincense and rose, and settles on oud and vanilla.';

journey(
  'the page says how a scent smells, how long it lasts and what it costs',
  async ({phone}) => {
    await phone.open('/product/nile-dusk');
    await phone.see('Oriental · Eau de parfum');
    await phone.see(SUMMARY);
    await phone.seeLabel('Main accords: Amber, Woody and Sweet');
    await phone.see('Lasts about 9 hours');
    await phone.see('Long-lasting');
    await phone.see('Spray at 8 am; it stays till about 5 pm.');
    await phone.see('16 EGP per ml · earns 80 points on delivery');

    await phone.tap('100 ml, 1,350 EGP');
    await phone.see('13.5 EGP per ml · earns 135 points on delivery');
    await phone.tap('Add to cart · 1,350 EGP');
    await phone.seeControl('Cart, 1 item');
    await phone.tap('Favourite Nile Dusk');
    await phone.seeControl('Favourite Nile Dusk', {checked: true});

    await phone.see('At first spray: mostly saffron and bergamot.');
    await phone.nudge('Time since the first spray', 5);
    await phone.see(/^After .+: mostly frankincense and rose\.$/);
    await phone.see('Heart · up to about 4 hours');
    await phone.tap('Read more');
    await phone.seeControl('Read less');
    await phone.tap('Ask us on WhatsApp');
    await phone.seeLinkOpened(/Nile(%20|\+)Dusk/);
  },
);

journey(
  'a likeness, a note and the sample each lead onward',
  async ({phone}) => {
    await phone.open('/product/nile-dusk');
    await phone.tap(/^Khan Nights, .*Shares oud and frankincense; smokier/);
    await phone.see('Lasts about 11 hours');
    await phone.tap('Back');

    await phone.tap('Try it first in a Discovery Box');
    await phone.seeControl(/^Nile Dusk,/, {checked: true});
    await phone.tap('Back');

    await phone.tap('Saffron');
    await phone.see(/^Warm, dry and leathery/);
    await phone.see('Spicy · usually a top note');
    await phone.see('Heavy: it helps a scent to last.');
    await phone.tap(/^See \d+ fragrances with saffron$/);
    await phone.seeControl(/^Nubian Gold,/);
    await phone.notSeeControl(/^Philae Lotus,/);
  },
);

journey(
  'a page seen before works offline, even after a restart',
  async ({phone}) => {
    await phone.open('/product/nile-dusk');
    await phone.see(/^Sprayed it at six/);
    await phone.setOffline(true);
    await phone.open('/product/nile-dusk');
    await phone.see('Offline');
    await phone.see(SUMMARY);
    await phone.seeControl(/^Khan Nights,/);
    await phone.see(/^Sprayed it at six/);
    await phone.tap('Add to cart · 800 EGP');
    await phone.seeControl('Cart, 1 item');
  },
);

journey(
  'a link works after a failed load, and for a retired or unknown product',
  async ({phone, shop}) => {
    await shop.call(
      'PATCH',
      '/products/khan-nights',
      {active: false},
      await shop.staff(),
    );
    await shop.switches({offline: true});
    await phone.open('/product/khan-nights');
    await phone.see("We couldn't load this");
    await shop.switches({});
    await phone.tap('Retry');
    await phone.see('We no longer sell this fragrance.');
    await phone.seeControl('No longer available', {disabled: true});
    await phone.seeControl(/^Nile Dusk, .*Shares/);

    await phone.open('/product/no-such-scent');
    await phone.see("We can't find this fragrance");
    await phone.tap('Browse fragrances');
    await phone.seeControl(/^Nile Dusk,/);
  },
);

journey(
  'the largest and the smallest product both read well',
  async ({phone, shop}) => {
    await addExtremeProducts(shop);
    await phone.open(`/product/${MOST.id}`);
    await phone.see(MOST.name);
    await phone.seeLabel('No photo');
    await phone.see('Spray at 8 am; it stays till about 8 am the next day.');
    await phone.notSeeControl('Caramel');
    await phone.tap('+17 more');
    await phone.seeControl('Caramel');

    await phone.open(`/product/${LEAST.id}`);
    await phone.see(LEAST.name);
    await phone.see('Lasts about 1 hour');
    await phone.see('3.3 EGP per ml · earns 1 point on delivery');
    await phone.see('Top · the first 15 minutes');
    await phone.see('Heart · up to about 30 minutes');
    await phone.see('No reviews yet');
    await phone.notSee('Smells like this');
    await phone.notSeeControl('Read more');
    await phone.notSeeControl('Try it first in a Discovery Box');
  },
);

journey(
  'the page reads in Arabic, and falls back to English where there is none',
  async ({phone, shop}) => {
    await addExtremeProducts(shop);
    await phone.open('/product/nile-dusk');
    await phone.see('غروب النيل');
    await phone.see(/^يبدأ بنفحة من الزعفران والبرجموت/);
    await phone.see('يثبت حوالي 9 ساعات');
    await phone.tap('ورد بلدي');
    await phone.seeControl(/^شاهد \d+ عطور فيها الورد البلدي$/);

    await phone.open(`/product/${LEAST.id}`);
    await phone.see('يثبت حوالي ساعة');
    await phone.see(LEAST.description);
  },
  {language: 'ar'},
);
