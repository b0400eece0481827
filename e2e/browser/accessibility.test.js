import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import axe from 'axe-core';
import {journey} from '#journey';
import {CONTROL_ROLES} from '../support/controls.js';
import {furnishEveryScreen, signInByKeyboard} from '../support/everyScreen.js';

const SMALLEST_TARGET = 44;

const stringsIn = language => subject =>
  JSON.parse(
    readFileSync(
      new URL(
        `../../app/src/i18n/${language}/${subject}.json`,
        import.meta.url,
      ),
    ),
  );
const startingWith = text => new RegExp(`^${text}`);

/** Runs in the page: what axe-core finds serious, small targets, and untranslated keys. */
async function findFaults({selector, smallest}) {
  // This rule drops joined Arabic as icon ligatures, and lines that a rail clips, then reports
  // the gaps. `misnamed` below checks the same thing on every word.
  const rules = {'label-content-name-mismatch': {enabled: false}};
  const {violations} = await window.axe.run({
    resultTypes: ['violations'],
    rules,
  });
  const serious = violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 160)}`);
  const controls = [...document.querySelectorAll(selector)].filter(
    control =>
      control.checkVisibility() && !control.closest('[aria-hidden=true]'),
  );
  const small = controls
    .filter(
      ({offsetWidth, offsetHeight}) =>
        Math.min(offsetWidth, offsetHeight) < smallest,
    )
    .map(control => `small target: ${control.ariaLabel ?? control.innerText}`);
  const wordsOf = text => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  const misnamed = controls
    .filter(
      ({ariaLabel, innerText}) =>
        ariaLabel &&
        wordsOf(innerText).some(word => !wordsOf(ariaLabel).includes(word)),
    )
    .map(({ariaLabel}) => `visible words missing from the name: ${ariaLabel}`);
  const keys = document.body.innerText.match(/{{|^[a-z]+(\.\w+)+$/gm) ?? [];
  return [
    ...serious,
    ...small,
    ...misnamed,
    ...keys.map(key => `untranslated: ${key}`),
  ];
}

function auditor({page}) {
  const faults = [];
  const selector = [
    'button',
    'input',
    'textarea',
    ...[...CONTROL_ROLES, 'slider'].map(role => `[role=${role}]`),
  ].join();
  async function audit(where) {
    await page.getByRole('progressbar').first().waitFor({state: 'detached'});
    // Contrast is judged on settled colours, not in the middle of a fade.
    await page.waitForTimeout(500);
    await page.evaluate(axe.source);
    const found = await page.evaluate(findFaults, {
      selector,
      smallest: SMALLEST_TARGET,
    });
    faults.push(...found.map(fault => `${where}: ${fault}`));
  }
  return {audit, faults};
}

for (const [language, width] of [
  ['en', 390],
  ['ar', 320],
]) {
  const strings = stringsIn(language);
  const common = strings('common');
  // Tall enough that no screen scrolls, since axe skips what is out of view.
  const options = {language, width, height: 3200, reducedMotion: 'reduce'};

  journey(
    `every screen is accessible in ${language} at ${width} wide`,
    async ({phone, shop}) => {
      const {audit, faults} = auditor(phone);
      const {staff, paths} = await furnishEveryScreen(shop);
      await phone.open('/account');
      await audit('sign in');
      await signInByKeyboard(phone, staff);
      await phone.open('/product/nile-dusk');
      await phone.tap(startingWith(common.addToCart));
      await audit('toast');

      for (const path of paths) {
        await phone.open(path);
        await audit(path);
      }
      await phone.open('/product/nile-dusk');

      await phone.tap(language === 'ar' ? /^زعفران/ : /^Saffron/, {index: -1});
      await phone.seeControl(common.close);
      await audit('a sheet');
      assert.deepEqual(faults, []);
    },
    options,
  );

  journey(
    `every step of the builder is accessible in ${language} at ${width} wide`,
    async ({phone}) => {
      const {audit, faults} = auditor(phone);
      await phone.open('/create');
      for (const choice of [common.character.bold, common.family.oriental]) {
        await phone.tap(startingWith(choice), {role: 'radio'});
        await audit(choice);
        await phone.tap(common.next);
      }
      await audit('notes');
      await phone.tap(language === 'ar' ? /اقترح/ : /^Suggest/);
      await audit('chosen notes');
      await phone.tap(common.next);
      await audit('name');
      assert.deepEqual(faults, []);
    },
    options,
  );
}
