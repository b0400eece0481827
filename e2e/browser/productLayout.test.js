import assert from 'node:assert/strict';
import {journey} from '#journey';
import {addExtremeProducts, LEAST, MOST} from '../support/extremeProducts.js';

const boxOf = (page, text) => page.getByText(text).first().boundingBox();

const WORDS = {
  en: {lastFact: /per ml/, buy: /^Add to cart/, promise: 'Ask us on WhatsApp'},
  ar: {lastFact: /للمل/, buy: /^أضف للسلة/, promise: 'اسألنا على واتساب'},
};

for (const [language, words] of Object.entries(WORDS)) {
  journey(
    `a product's facts fit the first screen (${language})`,
    async ({phone}) => {
      for (const id of ['nile-dusk', 'garden-city-violet']) {
        await phone.open(`/product/${id}`);
        const fact = await boxOf(phone.page, words.lastFact);
        const buy = phone.page.getByRole('button', {name: words.buy});
        assert.ok(fact.y + fact.height < (await buy.boundingBox()).y - 12, id);
      }
    },
    {language},
  );

  journey(
    `no text leaves a narrow screen, however large the product (${language})`,
    async ({phone, shop}) => {
      await addExtremeProducts(shop);
      for (const {id} of [MOST, LEAST]) {
        await phone.open(`/product/${id}`);
        await phone.see(words.promise);
        const outside = await phone.page.evaluate(() =>
          [...document.querySelectorAll('[dir=auto]')]
            .filter(text => text.checkVisibility())
            .filter(text => {
              const {left, right} = text.getBoundingClientRect();
              return left < 0 || right > window.innerWidth;
            })
            .map(text => text.textContent),
        );
        assert.deepEqual(outside, []);
      }
    },
    {language, width: 320, height: 568, products: false},
  );
}

journey(
  'nothing above the reviews moves when they arrive late',
  async ({phone, shop}) => {
    await phone.open('/catalogue');
    await phone.seeControl(/^Nile Dusk,/);
    await shop.switches({slowMs: 3000});
    await phone.tap(/^Nile Dusk,/);
    const places = () =>
      Promise.all(
        [/per ml/, 'How it unfolds', 'Smells like this'].map(text =>
          boxOf(phone.page, text),
        ),
      );
    const before = await places();

    await phone.see(/^Sprayed it at six/);
    assert.deepEqual(await places(), before);
  },
);
