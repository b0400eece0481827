import assert from 'node:assert/strict';
import {journey} from '#journey';
import {THANK_YOU} from '../support/buySteps.js';
import {
  LAYER_TABS,
  NIGHT_NOTES,
  composeScent,
  pickNotes,
  reachNotes,
  tapOption,
} from '../support/createSteps.js';
import {CAIRO_ADDRESS} from '../support/shopClient.js';
import {openSignedIn} from '../support/steps.js';

const ADD_TO_CART = 'Add to cart · 650 EGP';

journey(
  'Acceptance check 2: with no base note, Next is disabled and a message asks for 1–3',
  async ({phone, shop}) => {
    await openSignedIn(phone, await shop.signUp(), '/create');
    await phone.seeControl('Next', {disabled: true});
    await reachNotes(phone);
    await pickNotes(phone, {
      top: ['Saffron'],
      heart: ['Rose', 'Honey', 'Clove'],
    });
    await phone.see('Choose 1–3 base notes to continue.');
    await phone.seeControl('Next', {disabled: true});

    await tapOption(phone, 'Cinnamon');
    await phone.see('The heart holds up to 3 notes. Remove one first.');
    await phone.seeControl(/^Cinnamon:/, {checked: false});
    await phone.notSeeControl(/^Jasmine:/);

    await pickNotes(phone, {base: ['Oud']});
    await phone.seeControl('Next', {disabled: false});
    await phone.notSee(/^Choose 1–3/);
  },
);

journey(
  'Acceptance check 3: each note joins its layer at once, and the named scent can be ordered',
  async ({phone, shop}) => {
    const customer = await shop.signUp();
    await shop.call('POST', '/addresses', CAIRO_ADDRESS, customer);
    await openSignedIn(phone, customer, '/create');
    await phone.seeLabel(
      /No top notes yet\. No heart notes yet\. No base notes yet\./,
    );
    await reachNotes(phone);
    await tapOption(phone, 'Lemon');
    await phone.seeLabel(/Top notes: Lemon\. No heart notes yet\./);
    await phone.see('Likely lighter than most');
    await pickNotes(phone, {heart: ['Rose']});
    await phone.seeLabel(/Heart notes: Rose\. No base notes yet\./);
    await pickNotes(phone, {base: ['Oud', 'Amber']});
    await phone.seeLabel(/Base notes: Oud and Amber\./);
    await phone.see('Likely to last longer than most');

    await phone.tap('Next');
    await phone.nudge('Time since the first spray', 10);
    await phone.see('In the dry-down: mostly oud and amber.');
    await phone.seeControl(/: Shares /, {role: 'link'});
    await phone.type('Name it', '  Cairo   After Dark ');
    await phone.see('Cairo After Dark');
    await phone.tap(/^100 ml/);
    await phone.tap('Add to cart · 1,100 EGP');
    await phone.seeControl('Edit scent Cairo After Dark');
    await phone.tap('Checkout · 1,160 EGP');
    await phone.tap('Place order · 1,160 EGP');
    await phone.see(THANK_YOU);

    const {items} = await shop.get('/orders', customer);
    const order = await shop.get(`/orders/${items[0].id}`, customer);
    assert.equal(order.items[0].scent.name, 'Cairo After Dark');
    assert.equal(order.items[0].scent.noteIds.base.join(), 'oud,amber');
  },
);

journey(
  'a first launch offline can build a scent, and the draft survives a restart',
  async ({phone, shop}) => {
    await shop.switches({offline: true});
    await composeScent(phone);
    await phone.tap('Next');
    await phone.type('Name it', 'ليالي القاهرة');
    await phone.see(/^Sizes and prices appear once/);
    await phone.seeControl('Add to cart', {disabled: true});

    await shop.switches({});
    await phone.open('/create');
    assert.equal(await phone.valueOf('Name it'), 'ليالي القاهرة');
    await phone.seeLabel(/Heart notes: Rose and Frankincense\./);
    await phone.seeControl(ADD_TO_CART, {disabled: false});

    await phone.tap('Start over');
    await phone.tap('Keep my scent');
    await phone.notSeeControl('Keep my scent');
    await phone.seeLabel(/Base notes: Oud and Amber\./);
    await phone.tap('Start over');
    await phone.tap('Yes, start over');
    await phone.see('What should it say about you?');
    await phone.seeLabel(/No base notes yet\./);
  },
);

journey(
  'a new family keeps what it allows, names what it drops, and can be undone',
  async ({phone}) => {
    await composeScent(phone);
    await phone.tap('Back a step');
    await tapOption(phone, 'Floral');
    await phone.see(
      'Removed saffron, frankincense, oud and amber: not in this family.',
    );
    await phone.seeLabel(/Top notes: Bergamot\. Heart notes: Rose\. No base/);
    await phone.tap('Undo');
    await phone.seeControl(/^Oriental:/, {checked: true});
    await phone.seeLabel(/Base notes: Oud and Amber\./);
  },
);

journey(
  'Suggest notes completes the recipe around the shopper’s pick',
  async ({phone}) => {
    await composeScent(phone, {top: ['Mint']});
    for (let tap = 0; tap < 2; tap += 1) {
      await phone.tap('Suggest notes for a bold oriental');
      await phone.seeControl('Next', {disabled: false});
      await phone.seeLabel(/Top notes: Mint.+Heart notes: .+Base notes: /);
    }
  },
);

journey(
  'a cart line is edited without losing the draft in progress',
  async ({phone}) => {
    await composeScent(phone);
    await phone.tap('Next');
    await phone.type('Name it', 'First');
    await phone.tap(ADD_TO_CART);
    await phone.seeControl('Edit scent First');

    await composeScent(phone, {top: ['Ginger']});
    await phone.tap(/^Cart, 1 item/);
    await phone.tap('Edit scent First');
    await phone.see('Edit your scent');
    await phone.tap('Step 3 of 4: 6 notes');
    await pickNotes(phone, {base: ['Vanilla']});
    await phone.tap('Next');
    await phone.type('Name it', 'Second');
    await phone.tap('Save · 650 EGP');
    await phone.seeControl('Edit scent Second');
    await phone.notSeeControl('Edit scent First');

    await phone.open('/create?lineId=no-such-line');
    await phone.seeLabel(/Top notes: Ginger\. No heart notes yet\./);
  },
);

journey(
  'a retired note is flagged in the draft until it is removed',
  async ({phone, shop}) => {
    await composeScent(phone);
    await phone.tap(LAYER_TABS.top, {role: 'tab'});
    await phone.tap('Next');
    await phone.seeControl(ADD_TO_CART);
    await shop.call('PATCH', '/notes/oud', {active: false}, await shop.staff());

    await phone.open('/create');
    await phone.see(
      'A base note is no longer available. Remove it to continue.',
    );
    await phone.seeControl('Next', {disabled: true});
    await phone.tap(
      `${NIGHT_NOTES.base[0]}: No longer available. Tap to remove it.`,
    );
    await phone.notSeeControl(/^Oud:/);
    await phone.seeControl('Next', {disabled: false});
  },
);

journey(
  'a bad name is refused beside its field, with the reason',
  async ({phone}) => {
    const LENGTH = 'Give it a name of 2–30 characters.';
    const LETTER = 'The name needs at least one letter.';
    const refusals = [
      ['12345', LETTER],
      ['م', LENGTH],
      ['١٢٣٤٥', LETTER],
      ['A'.repeat(31), LENGTH],
      ['🌹🌹🌹', LETTER],
      ['\u00a0\u200b\u200f', LENGTH],
      ['12 34', LETTER],
    ];
    await composeScent(phone);
    await phone.tap('Next');
    await phone.tap(ADD_TO_CART);
    await phone.see(LENGTH);
    for (const [typed, message] of refusals) {
      await phone.type('Name it', typed);
      await phone.tap(ADD_TO_CART);
      await phone.see(message);
      assert.equal(await phone.valueOf('Name it'), typed);
    }
    const longest = `${'A'.repeat(29)}🌹`;
    await phone.type('Name it', longest);
    await phone.tap(ADD_TO_CART);
    await phone.seeControl(`Edit scent ${longest}`);
  },
);

journey(
  'a scent is built and added to the cart in Arabic',
  async ({phone}) => {
    await phone.open('/create');
    await tapOption(phone, 'أنيق');
    await phone.tap('التالي');
    await tapOption(phone, 'زهري');
    await phone.tap('التالي');
    await phone.tap(/^القلب/, {role: 'tab'});
    await tapOption(phone, 'ياسمين');
    await phone.seeLabel(/نوتات القلب: ياسمين\./);
    await phone.see('اختر من 1 إلى 3 نوتات للمقدمة لتكمل.');
    await phone.tap('اقترح نوتات لعطر زهري أنيق');
    await phone.tap('التالي');
    await phone.type('سمِّ عطرك', 'ليالي القاهرة');
    await phone.tap('أضف للسلة · 650 ج.م');
    await phone.seeControl(/ليالي القاهرة/);
  },
  {language: 'ar'},
);
