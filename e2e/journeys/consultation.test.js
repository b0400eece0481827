import assert from 'node:assert/strict';
import {journey} from '#journey';
import {openSignedIn} from '../support/steps.js';

const SEND = 'Request a call';

journey(
  'a consultation is requested without losing an answer, followed and cancelled',
  async ({phone, shop}) => {
    const mona = await shop.signUp();
    await openSignedIn(phone, mona, '/consultation');
    await phone.tap(SEND);
    await phone.see('Choose at least one occasion.');
    await phone.see('Please choose one.');
    await phone.see(/^Enter an Egyptian mobile number/);

    await phone.tap('Woody', {role: 'radio'});
    await phone.tap('Work');
    await phone.tap('Wedding');
    await phone.type('Notes to avoid', 'Heavy oud');
    await phone.tap('Evening', {role: 'radio'});
    await phone.type('Mobile number', '010 0123 4567');
    await phone.tap('Back');
    await phone.tap('Keep editing');

    await phone.setOffline(true);
    await phone.see("You're offline");
    await phone.seeControl(SEND, {disabled: true});
    await phone.setOffline(false);
    await phone.notSee("You're offline");

    const refuse = {status: 500};
    await shop.switches({method: 'POST', path: '/consultations', refuse});
    await phone.tap(SEND);
    await phone.see('Something went wrong. Please try again.');
    assert.equal(await phone.valueOf('Notes to avoid'), 'Heavy oud');

    await shop.switches({});
    await phone.doubleTap(SEND);
    await phone.see('Received');
    await phone.see('Call +201001234567 in the evening');
    await phone.see(/Woody\s.*Work and Wedding\sAvoid: Heavy oud/);
    await phone.notSeeControl(SEND);

    const {items} = await shop.get('/consultations', mona);
    assert.equal(items.length, 1);
    const path = `/consultations/${items[0].id}`;
    await shop.call('PATCH', path, {status: 'scheduled'}, await shop.staff());
    await phone.returnToApp();
    await phone.see('Scheduled');

    await phone.tap('Cancel request');
    await phone.tap('Yes, cancel it');
    await phone.see('Cancelled');
    await phone.seeControl(SEND);
    assert.equal(await phone.valueOf('Notes to avoid'), '');
  },
);
