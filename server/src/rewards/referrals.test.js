import assert from 'node:assert/strict';
import {test} from 'node:test';
import {outcomes, refused} from '../testing/client.js';
import {bottle} from '../testing/samples.js';
import {openTestShop} from '../testing/testShop.js';

const enterCode = (friend, inviter) =>
  friend.post('/referral', {code: inviter.user.inviteCode.toLowerCase()});

async function shopWithReferral(t) {
  const shop = await openTestShop(t);
  const [inviter, friend] = [await shop.customer(), await shop.customer()];
  const items = [bottle(await shop.product())];
  await enterCode(friend, inviter);
  return {
    shop,
    inviter,
    friend,
    items,
    balances: () => Promise.all([inviter.balance(), friend.balance()]),
  };
}

test('the first delivered order pays both people, once, and its return takes that back', async t => {
  const {shop, inviter, friend, items, balances} = await shopWithReferral(t);
  const first = await shop.advance(await friend.buy(items));
  assert.deepEqual(await balances(), [200, 180]);
  assert.equal((await inviter.get('/points')).items[0].orderId, null);
  assert.equal(
    (await friend.get('/points')).items[0].orderNumber,
    first.number,
  );
  await shop.staff.setStatus(first, 'returned');
  assert.deepEqual(await inviter.ledger(), [
    ['referral', 200],
    ['reversal', -200],
  ]);
  await shop.advance(await friend.buy(items));
  assert.deepEqual(await balances(), [0, 80]);
});

test('the next order takes the place of one refused at the door, even if it arrived sooner', async t => {
  const {shop, friend, items, balances} = await shopWithReferral(t);
  const first = await shop.advance(await friend.buy(items), 'out_for_delivery');
  await shop.advance(await friend.buy(items));
  assert.deepEqual(await balances(), [0, 80]);
  await shop.staff.setStatus(first, 'returned');
  assert.deepEqual(await balances(), [200, 180]);
});

test('a code is refused when it is unknown, own, second, mutual or late', async t => {
  const {shop, inviter, friend, items} = await shopWithReferral(t);
  await refused(
    inviter.post('/referral', {code: '22222222'}),
    400,
    'referral_unknown',
    'code',
  );
  await refused(enterCode(inviter, inviter), 400, 'referral_own', 'code');
  await refused(enterCode(friend, shop.staff), 400, 'referral_used', 'code');
  await refused(enterCode(inviter, friend), 400, 'referral_mutual', 'code');
  assert.equal((await inviter.get('/points')).canEnterCode, true);
  await inviter.buy(items);
  assert.equal((await inviter.get('/points')).canEnterCode, false);
  await refused(
    enterCode(inviter, shop.staff),
    400,
    'referral_too_late',
    'code',
  );
});

test("two people entering each other's codes at once make one referral", async t => {
  const shop = await openTestShop(t);
  const [mona, omar] = [await shop.customer(), await shop.customer()];
  assert.deepEqual(
    await outcomes([enterCode(mona, omar), enterCode(omar, mona)]),
    ['ok', 'referral_mutual'],
  );
});
