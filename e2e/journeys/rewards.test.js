import {journey} from '#journey';
import {openSignedIn} from '../support/steps.js';

const FIELD = "Friend's code";
const MALFORMED = /^A code has 8 letters and digits/;
const UNKNOWN = /^We do not know that code/;

// A well-formed code that belongs to nobody reaches the server, which calls it unknown.
const TYPED_CODES = [
  ['K7MQ4XPD', UNKNOWN],
  ['K7MQ4XP', MALFORMED],
  ['k7mq4xpd', UNKNOWN],
  ['K7MQ4XPDD', MALFORMED],
  ['K7mq4xpd ', UNKNOWN],
  ['K7MQ4XP0', MALFORMED],
  ['K7MQ 4XPD', UNKNOWN],
  ['K7MQ4XPO', MALFORMED],
  ['k7mq-4xpd', UNKNOWN],
  ['Use my code K7MQ4XPD', MALFORMED],
  ['K٧MQ٤XPD', UNKNOWN],
  ['كود الخصم', MALFORMED],
  ['\u200fK7MQ4XPD\u200f\n', UNKNOWN],
  ['', MALFORMED],
];

journey(
  'Acceptance check 9: delivery earns 80 points and a return takes them back',
  async ({phone, shop}) => {
    const [mona, staff] = [await shop.signUp(), await shop.staff()];
    const placed = await shop.placeOrder(mona);
    const order = await shop.moveOrder(placed, 'delivered', staff);
    await openSignedIn(phone, mona, '/rewards');
    await phone.see('80 points');
    await phone.seeLabel(/^Earned on a purchase, \+80/);
    await phone.notSee(FIELD);

    await shop.moveOrder(order, 'returned', staff);
    await phone.returnToApp();
    await phone.seeLabel(/^Reversed after a return, −80/);
    await phone.see('0 points');
  },
);

journey(
  'Acceptance check 10: a referral pays 200 and 100 on the first delivery',
  async ({phone, shop}) => {
    const omar = await shop.signUp({name: 'Omar', email: 'omar@example.com'});
    const mona = await shop.signUp();
    await openSignedIn(phone, mona, '/rewards');
    await phone.see(mona.user.inviteCode);
    await phone.type(FIELD, ` ${omar.user.inviteCode.toLowerCase()} `);
    await phone.tap('Apply');
    await phone.see(/^Your friend's code is in/);

    const order = await shop.placeOrder(mona);
    await shop.moveOrder(order, 'delivered', await shop.staff());
    await phone.returnToApp();
    await phone.seeLabel(/^Invite bonus, \+100/);
    await phone.see('180 points');
    await phone.notSee(/^Your friend's code is in/);

    await phone.open('/account');
    await phone.tap('Sign out');
    await openSignedIn(phone, omar, '/rewards');
    await phone.seeLabel(/^Invite bonus, \+200/);
    await phone.see('200 points');
  },
);

journey(
  "a friend's code is read as people type it, or refused with the reason",
  async ({phone, shop}) => {
    const mona = await shop.signUp();
    await openSignedIn(phone, mona, '/rewards');
    for (const [typed, reason] of [
      ...TYPED_CODES,
      [mona.user.inviteCode, /^That is your own code/],
    ]) {
      await phone.type(FIELD, typed);
      await phone.tap('Apply');
      await phone.see(reason);
    }
  },
);
