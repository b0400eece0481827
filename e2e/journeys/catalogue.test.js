import assert from 'node:assert/strict';
import {journey} from '#journey';

const SEARCH = 'Search fragrances';

journey('search, filters and sorting work together', async ({phone}) => {
  await phone.open('/catalogue');
  await phone.see('24 fragrances');
  await phone.type(SEARCH, 'sandlewood');
  await phone.see('6 fragrances with a close spelling');
  await phone.see('With sandalwood');

  await phone.tap('Filter: None applied');
  await phone.tap('Longevity');
  await phone.tap('Long-lasting, 9 hours or more, 3');
  await phone.tap('Price');
  await phone.tap('500–999 EGP, 3');
  await phone.tap('Show 3 fragrances');
  await phone.see('3 fragrances with a close spelling');
  // Its smaller bottles cost under 500.
  await phone.seeControl(/Delta Jasmine, .*620 EGP · 30 ml/);

  await phone.tap('Sort: Best match');
  await phone.tap('Highest price');
  await phone.seeControl('Sort: Highest price');
  // The first heart on screen shows which card leads.
  await phone.tap(/^Favourite /, {index: 0});
  await phone.seeControl('Favourite Nubian Gold', {checked: true});
  await phone.seeControl('Filter: 2 applied');

  await phone.tap('Woody');
  await phone.see('1 fragrance with a close spelling');
  await phone.see('White Desert');
  await phone.type(SEARCH, 'qwerty');
  await phone.see('No fragrances match');
  await phone.tap('Clear filters');
  await phone.see('24 fragrances');
  assert.equal(await phone.valueOf(SEARCH), '');
});

journey(
  'a link sets a note that can be taken off, and junk in a link is ignored',
  async ({phone}) => {
    await phone.open('/catalogue?note=saffron&family=oriental');
    await phone.see('4 fragrances');
    await phone.tap('Remove the filter Saffron');
    await phone.see('8 fragrances');
    await phone.open('/catalogue?note=constructor&family=nope&q=%25');
    await phone.see('24 fragrances');
  },
);

journey(
  'the catalogue opens and searches offline after a relaunch',
  async ({phone}) => {
    await phone.open('/catalogue');
    await phone.see('24 fragrances');
    await phone.setOffline(true);
    await phone.open('/catalogue');
    await phone.see('Offline');
    await phone.type(SEARCH, 'حبهان');
    await phone.see('5 fragrances');
    await phone.see('With cardamom');
  },
);

journey(
  'search answers in Arabic',
  async ({phone}) => {
    await phone.open('/catalogue');
    await phone.type('ابحث في العطور', 'الورد والعود');
    await phone.see('عطران');
    await phone.see('غروب النيل');
    await phone.see('فيه الورد البلدي والعود');
  },
  {language: 'ar'},
);
