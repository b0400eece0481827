import assert from 'node:assert/strict';
import {journey} from '#journey';
import {openSignedIn} from '../support/steps.js';

const PAGE = '/product/nile-dusk';
const FIELD = 'Your review';
const WORDS = 'Still on my scarf at <b>midnight</b> 🌙';
const PENDING = 'Your review awaits moderation. Only you can see it for now.';

async function buyer(shop, staff, who) {
  const customer = await shop.signUp(who);
  await shop.moveOrder(await shop.placeOrder(customer), 'delivered', staff);
  return customer;
}

async function publish(shop, staff, customer, text) {
  const review = {productId: 'nile-dusk', rating: 1, text};
  const {id} = await shop.call('POST', '/reviews', review, customer);
  await shop.call('PATCH', `/reviews/${id}`, {status: 'published'}, staff);
}

journey(
  'a buyer writes one review, and a failure loses none of it',
  async ({phone, shop}) => {
    const customer = await buyer(shop, await shop.staff());
    await openSignedIn(phone, customer, PAGE);
    await phone.tap('Write review');
    await phone.type(FIELD, 'x'.repeat(501));
    await phone.tap('Send review');
    await phone.see('Choose from 1 to 5 stars.');
    await phone.see('Use 500 characters or fewer.');

    await phone.tap('4 stars');
    await phone.type(FIELD, WORDS);
    await phone.tap('Back');
    await phone.tap('Keep editing');
    await phone.setOffline(true);
    await phone.see("You're offline");
    await phone.seeControl('Send review', {disabled: true});
    await phone.setOffline(false);

    await shop.switches({
      path: '/reviews',
      refuse: {status: 500, code: 'other'},
    });
    await phone.tap('Send review');
    await phone.see(/try again/i);
    assert.equal(await phone.valueOf(FIELD), WORDS);

    await shop.switches({});
    await phone.tap('Send review');
    await phone.see('Thank you for your review');
    await phone.tap('Back to the fragrance');
    await phone.see(WORDS);
    await phone.see(PENDING);
    await phone.see('12 reviews');
    await phone.notSeeControl('Write review');
    const {review} = await shop.get(
      '/products/nile-dusk/reviews/mine',
      customer,
    );
    assert.deepEqual(
      [review.rating, review.text, review.status],
      [4, WORDS, 'pending'],
    );
  },
);

journey(
  'a review whose reply was lost is found, not asked for again',
  async ({phone, shop}) => {
    const customer = await buyer(shop, await shop.staff());
    await openSignedIn(phone, customer, `${PAGE}/review`);
    await phone.tap('5 stars');
    await shop.switches({path: '/reviews', dropReply: true});
    await phone.tap('Send review');
    await phone.see(PENDING);
  },
);

journey(
  'an order that has not arrived earns no review',
  async ({phone, shop}) => {
    const customer = await shop.signUp();
    await shop.placeOrder(customer);
    await openSignedIn(phone, customer, `${PAGE}/review`);
    await phone.see('Reviews come from buyers');
    await phone.tap('Back to the fragrance');
    await phone.see(/^Sprayed it at six/);
    await phone.notSeeControl('Write review');
  },
);

journey(
  'reviews are counted by star and paged, and a deleted author is anonymous',
  async ({phone, shop}) => {
    const staff = await shop.staff();
    let customer;
    for (let count = 1; count <= 9; count += 1) {
      customer = await buyer(shop, staff, {email: `mona${count}@example.com`});
      await publish(shop, staff, customer, `Not for me, says buyer ${count}`);
    }
    await shop.call('DELETE', '/me', undefined, customer);
    const {next} = await shop.get('/products/nile-dusk/reviews');
    const {items} = await shop.get(
      `/products/nile-dusk/reviews?cursor=${next}`,
    );
    const oldest = items.at(-1).text;

    await phone.open(PAGE);
    await phone.seeLabel('1 star: 9 reviews');
    await phone.see('Not for me, says buyer 9');
    await phone.see('Anonymous');
    await phone.see('Mona');
    await phone.tap('Rated 3.0, 21 reviews');
    await phone.see('Not for me, says buyer 1');
    await phone.notSee(oldest);
    await phone.tap('Show more');
    await phone.see(oldest);
  },
);
