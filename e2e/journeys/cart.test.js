import {journey} from '#journey';
import {addBottle, chooseGovernorate} from '../support/buySteps.js';
import {composeScent} from '../support/createSteps.js';
import {openSignedIn} from '../support/steps.js';

const POINTS_FIELD = 'Points to redeem';
const HUNDREDS = 'Use points in hundreds, such as 100 or 500.';
const NOT_A_NUMBER = 'Enter a number, in digits only.';

const POINTS_READ = [
  ['500', 500],
  ['1,000', 1000],
  [' 500 ', 500],
  ['١٬٠٠٠', 1000],
  ['٥٠٠', 500],
  ['1 000', 1000],
  ['۵۰۰', 500],
  ['0', 0],
  ['\u200f500', 500],
  ['', 0],
  ['0500', 500],
];
const POINTS_REFUSED = [
  ['50', HUNDREDS],
  ['1e3', NOT_A_NUMBER],
  ['150', HUNDREDS],
  ['5OO', NOT_A_NUMBER],
  ['٢٥٠', HUNDREDS],
  ['500 EGP', NOT_A_NUMBER],
  ['-100', HUNDREDS],
  ['all', NOT_A_NUMBER],
  ['100.5', 'Enter a whole number, without a fraction.'],
  ['1.000', /^That could be read two ways/],
];

journey(
  'the cart keeps quantities from 1 to 10, adds the fee and undoes a removal',
  async ({phone}) => {
    await addBottle(phone);
    await phone.seeControl('One fewer Nile Dusk', {disabled: true});
    for (let qty = 1; qty < 10; qty += 1) {
      await phone.tap('One more Nile Dusk');
    }
    await phone.seeControl('One more Nile Dusk', {disabled: true});
    await phone.tap('One fewer Nile Dusk');
    await chooseGovernorate(phone, 'Delivery governorate', 'Minya');
    await phone.seeLabel('Delivery: 95 EGP');
    await phone.seeLabel('Total: 7,295 EGP');

    await phone.tap('Remove Nile Dusk');
    await phone.see('Your cart is empty');
    await phone.tap('Undo');
    await phone.seeLabel('Quantity of Nile Dusk: 9');
    await phone.setOffline(true);
    await phone.open('/cart');
    await phone.seeLabel('Total: 7,295 EGP');
  },
);

journey(
  'a product that was switched off blocks checkout until it is removed',
  async ({phone, shop}) => {
    await addBottle(phone, 'aswan-amber', 6);
    await addBottle(phone);
    const staff = await shop.staff();
    await shop.call('PATCH', '/products/nile-dusk', {active: false}, staff);
    await phone.tap('One more Aswan Amber');
    await phone.see('No longer available');
    await phone.seeControl('Checkout · 200 EGP', {disabled: true});

    await phone.open('/cart');
    await phone.see('No longer available');
    await phone.tap('Remove Nile Dusk');
    await phone.seeControl('Checkout · 200 EGP', {disabled: false});
  },
);

journey(
  'Acceptance check 7: 1,000 points on 100 EGP are capped at 500',
  async ({phone, shop}) => {
    const mona = await shop.signUp();
    await shop.givePoints(mona, 2000);
    await openSignedIn(phone, mona);
    await addBottle(phone, 'aswan-amber', 6);
    await phone.type(POINTS_FIELD, '1000');
    await phone.see(
      'Lowered to 500 points (50 EGP off): points can cover up to half of the subtotal.',
    );
    await phone.seeLabel('Discount (500 points): −50 EGP');
    await phone.seeControl('Checkout · 50 EGP', {disabled: false});
  },
);

journey(
  'points are read as people type them, or refused with the reason',
  async ({phone, shop}) => {
    const mona = await shop.signUp();
    await shop.givePoints(mona, 1250);
    await openSignedIn(phone, mona);
    await addBottle(phone);
    for (const [typed, points] of POINTS_READ) {
      await phone.type(POINTS_FIELD, typed);
      await phone.seeControl(`Checkout · ${800 - points / 10} EGP`, {
        disabled: false,
      });
    }
    for (const [typed, reason] of POINTS_REFUSED) {
      await phone.type(POINTS_FIELD, typed);
      await phone.see(reason);
      await phone.seeControl('Checkout · 800 EGP', {disabled: true});
    }
    await phone.type(POINTS_FIELD, '2000');
    await phone.see(
      'Lowered to 1,200 points (120 EGP off): that is the most your balance allows.',
    );
  },
);

journey(
  'a custom scent with a retired note blocks checkout and reopens in the builder',
  async ({phone, shop}) => {
    await composeScent(phone);
    await phone.tap('Next');
    await phone.type('Name it', 'Cairo After Dark');
    await phone.tap(/^Add to cart/);
    await phone.see('Base: Oud, Amber');
    await phone.seeControl('Checkout · 650 EGP', {disabled: false});

    await shop.call('PATCH', '/notes/oud', {active: false}, await shop.staff());
    await phone.returnToApp();
    await phone.see('One of these notes is no longer available.');
    await phone.seeControl(/^Checkout/, {disabled: true});
    await phone.tap('Edit scent Cairo After Dark');
    await phone.seeControl(/^Base/, {role: 'tab'});
  },
);
