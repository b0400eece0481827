import assert from 'node:assert/strict';
import {journey} from '#journey';
import {
  addBottle,
  buyAsGuest,
  chooseGovernorate,
  THANK_YOU,
  typeAddress,
} from '../support/buySteps.js';
import {CAIRO_ADDRESS} from '../support/shopClient.js';
import {openSignedIn} from '../support/steps.js';

const signIn = (shop, email) =>
  shop.call('POST', '/auth/login', {email, password: 'jasmine by night'});

journey(
  'a guest buys a bottle, signing up at checkout',
  async ({phone, shop}) => {
    await buyAsGuest(phone);

    const mona = await signIn(shop, 'mona@example.com');
    const [order, ...others] = (await shop.get('/orders', mona)).items;
    assert.deepEqual(others, []);
    assert.equal(order.total, 860);
    assert.equal(order.addressSnapshot.phone, '+201001234567');
    await phone.see(`Order ${order.number}`);
    await phone.see('Please have 860 EGP ready for the courier.');
    await phone.tap('Track order');
    await phone.seeLabel('Confirmed: not yet');
    await phone.tap('Cart');
    await phone.see('Your cart is empty');

    await addBottle(phone);
    await phone.tap('Checkout · 860 EGP');
    await phone.seeControl(/^Mona Adel, 12 Brazil Street/, {checked: true});
  },
);

journey(
  'a guest buys a bottle in Arabic',
  async ({phone, shop}) => {
    await phone.open();
    await phone.tap('العطور');
    await phone.tap(/^غروب النيل،/);
    await phone.tap(/^50 مل/, {role: 'radio'});
    await phone.tap(/^أضف للسلة/);
    await phone.tap('عرض السلة');
    await chooseGovernorate(phone, 'محافظة التوصيل', 'الإسكندرية');
    await phone.tap('إتمام الطلب · 870 ج.م');
    await phone.tap('إنشاء حساب جديد');
    await phone.type('الاسم', 'منى عادل');
    await phone.type('الإيميل أو رقم الموبايل', 'mona@example.com');
    await phone.type('كلمة السر', 'jasmine by night');
    await phone.tap('إنشاء الحساب');
    await phone.type('رقم الموبايل', '٠١٠٠١٢٣٤٥٦٧');
    await phone.type('المدينة أو المنطقة', 'سموحة');
    await phone.type('العنوان بالتفصيل', '١٢ شارع فوزي معاذ');
    await phone.tap('تأكيد الطلب · 870 ج.م');
    await phone.see('شكرًا، وصلنا طلبك');
    await phone.see('الدفع عند الاستلام');

    const mona = await signIn(shop, 'mona@example.com');
    const [{addressSnapshot}] = (await shop.get('/orders', mona)).items;
    assert.equal(addressSnapshot.phone, '+201001234567');
    assert.equal(addressSnapshot.governorate, 'EG-ALX');
    assert.equal(addressSnapshot.recipient, 'منى عادل');
  },
  {language: 'ar'},
);

journey(
  'Acceptance check 6: 500 points take 50 EGP off a cash-on-delivery order',
  async ({phone, shop}) => {
    const mona = await shop.signUp();
    await shop.givePoints(mona, 500);
    await openSignedIn(phone, mona);
    await addBottle(phone);
    await phone.type('Points to redeem', '500');
    await phone.seeLabel('Discount (500 points): −50 EGP');
    await phone.tap('Checkout · 750 EGP');
    await typeAddress(phone, '\u2068+20 155 123 4567\u2069');
    await phone.tap('Save this address');
    await phone.tap('Place order · 810 EGP');

    await phone.see(THANK_YOU);
    await phone.seeLabel('Discount (500 points): −50 EGP');
    await phone.see('Cash on delivery');
    await phone.see('Placed');
    const [order] = (await shop.get('/orders', mona)).items;
    assert.deepEqual(
      [
        order.status,
        order.payment,
        order.discount,
        order.addressSnapshot.phone,
      ],
      ['placed', 'cod', 50, '+201551234567'],
    );
    assert.equal((await shop.get('/points', mona)).balance, 0);
    assert.deepEqual((await shop.get('/addresses', mona)).items, []);
  },
);

journey(
  'Acceptance check 11: offline, Place order is disabled and nothing typed is lost',
  async ({phone, shop}) => {
    await openSignedIn(phone, await shop.signUp());
    await addBottle(phone);
    await phone.setOffline(true);
    await phone.tap('One more Nile Dusk');
    await phone.tap('Checkout · 1,600 EGP');
    await phone.see('Offline');
    await phone.see("You're offline");
    await typeAddress(phone);
    await phone.seeControl('Place order · 1,660 EGP', {disabled: true});

    await phone.open('/checkout');
    await phone.seeControl('Place order · 1,660 EGP', {disabled: true});
    assert.equal(await phone.valueOf('Street details'), CAIRO_ADDRESS.street);
    await phone.setOffline(false);
    await phone.tap('Place order · 1,660 EGP');
    await phone.see(THANK_YOU);
  },
);

journey(
  'mistakes at checkout show beside their field and cost nothing',
  async ({phone, shop}) => {
    const mona = await shop.signUp();
    await addBottle(phone);
    await phone.tap(/^Checkout/);
    await phone.type('Email or mobile number', mona.user.email);
    await phone.type('Password', 'not my password');
    await phone.tap('Sign in', {role: 'button'});
    await phone.see('That password does not match this email or number.');
    await phone.type('Password', mona.password);
    await phone.tap('Sign in', {role: 'button'});

    await phone.type('Mobile number', '01301234567');
    await phone.tap('Place order · 800 EGP');
    await phone.see('Enter an Egyptian mobile number, such as 01001234567.');
    await phone.see('Choose your governorate.');

    await typeAddress(phone);
    await shop.switches({
      method: 'POST',
      path: '/orders',
      refuse: {status: 400, code: 'street_too_long', field: 'address.street'},
    });
    await phone.tap('Place order · 860 EGP');
    await phone.see('Use 200 characters or fewer.');
    await phone.see('Check the fields marked in red.');
    assert.equal(await phone.valueOf('City or area'), CAIRO_ADDRESS.city);
    await shop.switches({});
    await phone.tap('Place order · 860 EGP');
    await phone.see(THANK_YOU);
  },
);
