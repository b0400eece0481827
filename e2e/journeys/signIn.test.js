import assert from 'node:assert/strict';
import {journey} from '#journey';
import {openSignedIn, submitSignIn} from '../support/steps.js';

const CONTACT = 'Email or mobile number';
const PASSWORD = 'jasmine by night';

journey('signing up by mobile number, as people type it', async ({phone}) => {
  await phone.open('/account');
  await phone.tap('Sign in', {role: 'button'});
  await phone.see('Enter your email or mobile number.');

  await phone.type(CONTACT, '0130 123 4567');
  await phone.type('Password', 'short');
  await phone.tap('Create an account', {role: 'link'});
  await phone.type('Name', 'Mona Adel');
  assert.equal(await phone.valueOf(CONTACT), '0130 123 4567');
  await phone.tap('Sign up');
  await phone.see(/^Enter an Egyptian mobile number/);
  await phone.see('Use at least 8 characters.');

  await phone.type(CONTACT, '٠١٥٥ ١٢٣ ٤٥٦٧');
  await phone.type('Password', PASSWORD);
  await phone.doubleTap('Sign up');
  await phone.see('+201551234567');
  await phone.see('0 points');
  await phone.notSeeControl('Admin');

  await phone.tap('Sign out');
  await submitSignIn(phone, '\u2068+20 (0) 155-123-4567\u2069', PASSWORD);
  await phone.see('Mona Adel');
});

journey('an email is one account whatever its case', async ({phone, shop}) => {
  const mona = await shop.signUp();
  await shop.givePoints(mona, 120);
  await phone.open('/account');
  await phone.tap('Create an account');
  await phone.type('Name', 'Mona Again');
  await phone.type(CONTACT, ' Mona@Example.COM ');
  await phone.type('Password', mona.password);
  await phone.tap('Sign up');
  await phone.see('This email already has an account. Sign in instead.');

  await phone.tap('I already have an account');
  await phone.notSee(/already has an account/);
  await phone.tap('Sign in', {role: 'button'});
  await phone.see('mona@example.com');
  await phone.see('120 points');

  await shop.givePoints(mona, 80);
  await phone.returnToApp();
  await phone.see('200 points');
});

journey(
  'a gated screen says why, keeps what was typed through failures, then opens',
  async ({phone, shop}) => {
    const {user, password} = await shop.signUp();
    await phone.open('/account/addresses');
    await phone.see('Your addresses are kept in your account.');
    await submitSignIn(phone, user.email, 'not my password');
    await phone.see('That password does not match this email or number.');
    await phone.notSee(/^Please sign in again/);

    await shop.switches({path: '/auth', times: 1, refuse: {status: 503}});
    await submitSignIn(phone, user.email, password);
    await phone.see('Something went wrong. Please try again.');
    assert.equal(await phone.valueOf('Password'), password);

    await phone.tap('Sign in', {role: 'button'});
    await phone.see('No saved addresses');
  },
);

journey(
  'an expired token returns to Account and keeps the cart for its owner only',
  async ({phone, shop}) => {
    const mona = await shop.signUp();
    const omar = await shop.signUp({name: 'Omar', email: 'omar@example.com'});
    const expire = async () => {
      const refuse = {status: 401, code: 'unauthenticated'};
      await shop.switches({path: '/me', times: 1, refuse});
      await phone.returnToApp();
      await phone.see('Please sign in again. Your cart is still here.');
    };
    await openSignedIn(phone, mona, '/product/nile-dusk');
    await phone.tap(/^Add to cart/);
    await phone.seeControl('Cart, 1 item');

    await expire();
    await phone.open();
    await phone.see('Fragrance Shop');
    await phone.tap('Account');
    await submitSignIn(phone, mona.user.email, mona.password);
    await phone.see('Mona Adel');
    await phone.seeControl('Cart, 1 item');

    await expire();
    await submitSignIn(phone, omar.user.email, omar.password);
    await phone.see('Omar');
    await phone.seeControl('Cart');
  },
);

journey(
  'signing out does not wait for the server, and empties the cart',
  async ({phone, shop}) => {
    await openSignedIn(phone, await shop.signUp(), '/product/nile-dusk');
    await phone.tap(/^Add to cart/);
    await phone.seeControl('Cart, 1 item');
    await phone.open('/account');
    await phone.setOffline(true);
    await phone.tap('Sign out');
    await phone.seeControl('Create an account');

    await phone.open('/account');
    await phone.seeControl('Create an account');
    await phone.seeControl('Cart');
    await phone.notSee(/^Please sign in again/);
  },
);

journey('a guest switches language at once, for good', async ({phone}) => {
  await phone.open('/account');
  await phone.type(CONTACT, 'mona@example.com');
  await phone.tap('Language, English');
  await phone.tap('العربية', {role: 'radio'});
  await phone.seeControl('تسجيل الدخول');
  assert.equal(
    await phone.valueOf('الإيميل أو رقم الموبايل'),
    'mona@example.com',
  );

  await phone.open('/account');
  await phone.tap('اللغة, العربية');
  await phone.tap('English', {role: 'radio'});
  await phone.seeControl('Create an account');
});

journey(
  'a forgotten password is reset with a code from staff',
  async ({phone, shop}) => {
    const mona = await shop.signUp();
    const {email} = mona.user;
    await phone.open('/catalogue');
    await phone.see('Nile Dusk');
    await phone.tap('Account');
    await phone.tap('Forgot password');
    await phone.tap('Ask on WhatsApp');
    await phone.seeLinkOpened(/447700900123.*forgot%20my%20password/);

    const staff = await shop.staff();
    const {code} = await shop.call(
      'POST',
      '/admin/reset-codes',
      {email},
      staff,
    );
    await phone.type(CONTACT, email);
    await phone.type('Reset code', 'K7MQ4XPD');
    await phone.type('New password', 'amber at dawn');
    await phone.tap('Save new password');
    await phone.see(/^That code is wrong or has expired/);

    const asTyped = `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase();
    await phone.type('Reset code', asTyped);
    await phone.tap('Save new password');
    await phone.seeControl('Sign out');
    await assert.rejects(shop.get('/me', mona), /401/);
    await shop.call('POST', '/auth/login', {email, password: 'amber at dawn'});
  },
);
