import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import * as rules from './index.js';

const {
  cleanText,
  contactOf,
  mixSizes,
  nextStatuses,
  orderTotals,
  pointsEarned,
  reviewSchema,
  searchKey,
  settingsSchema,
} = rules;
const SEEDED = {seed: 7};

test('totals add up, and points are lowered no further than they must be', () => {
  const line = fc.record({
    unitPriceEGP: fc.integer({min: 1, max: 5000}),
    qty: fc.integer({min: 1, max: 10}),
  });
  const cart = fc.record({
    lines: fc.array(line, {minLength: 1, maxLength: 4}),
    points: fc.nat(500).map(hundreds => hundreds * 100),
    balance: fc.integer({min: -500, max: 50000}),
    deliveryFee: fc.nat(120),
  });
  fc.assert(
    fc.property(cart, terms => {
      const {subtotal, pointsUsed, discount, total} = orderTotals(terms);
      const allowed = points =>
        points <= terms.points &&
        points <= Math.max(0, terms.balance) &&
        points / 10 <= subtotal / 2;
      assert.ok(
        pointsUsed % 100 === 0 &&
          allowed(pointsUsed) &&
          !allowed(pointsUsed + 100),
      );
      assert.deepEqual(
        [discount, total],
        [pointsUsed / 10, subtotal - discount + terms.deliveryFee],
      );
    }),
    SEEDED,
  );
});

test('each whole 10 EGP earns a point', () => {
  assert.deepEqual([9, 800, 809].map(pointsEarned), [0, 80, 80]);
});

test('a mix comes in the sizes both products share, at the higher price', () => {
  const sized = prices => ({
    sizes: Object.entries(prices).map(([ml, priceEGP]) => ({
      ml: Number(ml),
      priceEGP,
    })),
  });
  assert.deepEqual(
    mixSizes(sized({30: 500, 50: 700, 100: 1300}), sized({50: 800, 100: 1200})),
    sized({50: 800, 100: 1300}).sizes,
  );
});

test('customers cancel until preparing, staff until shipped, and returns start at the door', () => {
  const from = (next, role) =>
    rules.ORDER_STATUSES.filter(status =>
      nextStatuses(status, role).includes(next),
    );
  assert.deepEqual(from('cancelled', 'customer'), ['placed', 'confirmed']);
  assert.deepEqual(from('cancelled', 'staff'), [
    'placed',
    'confirmed',
    'preparing',
  ]);
  assert.deepEqual(from('returned', 'staff'), [
    'out_for_delivery',
    'delivered',
  ]);
  assert.deepEqual(from('delivered', 'customer'), []);
});

test('whatever a schema is given, it objects only with known codes', () => {
  const value = fc.oneof(
    fc.jsonValue({maxDepth: 2}),
    fc.string({unit: 'binary'}),
  );
  for (const [name, schema] of Object.entries(rules).filter(([key]) =>
    key.endsWith('Schema'),
  )) {
    const fields = Object.keys(schema.shape ?? {}).map(field => [field, value]);
    fc.assert(
      fc.property(
        fc.oneof(
          value,
          fc.record(Object.fromEntries(fields), {requiredKeys: []}),
        ),
        input => {
          for (const {message} of schema.safeParse(input).error?.issues ?? []) {
            assert.ok(message in rules.REFUSALS, `${name}: ${message}`);
          }
        },
      ),
      SEEDED,
    );
  }
});

test('cleaning text, or making its search key, a second time changes nothing', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'aÉ 7٥أةُـ-’\n\u200f\u200d\u00a0🌹'),
  });
  for (const tidy of [cleanText, searchKey]) {
    fc.assert(
      fc.property(text, typed => tidy(tidy(typed)) === tidy(typed)),
      SEEDED,
    );
  }
});

test('a review keeps its paragraphs and counts an emoji as one character', () => {
  const parse = text =>
    reviewSchema.safeParse({productId: 'dusk', rating: 5, text});
  assert.equal(parse(' One  \r\n\r\n\r\nTwo ').data.text, 'One\n\nTwo');
  assert.equal(parse('🌹'.repeat(500)).success, true);
  assert.equal(
    parse('🌹'.repeat(501)).error.issues[0].message,
    'review_too_long',
  );
});

test('one field takes an email or a mobile number', () => {
  assert.deepEqual(contactOf('01001234567@example.com'), {
    email: '01001234567@example.com',
  });
  assert.deepEqual(contactOf('٠١٠٠ ١٢٣'), {phone: '٠١٠٠ ١٢٣'});
});

test('the starter settings are valid and cover all 27 governorates', () => {
  assert.deepEqual(
    settingsSchema.parse(rules.STARTER_SETTINGS),
    rules.STARTER_SETTINGS,
  );
  assert.equal(Object.keys(rules.STARTER_SETTINGS.deliveryFeesEGP).length, 27);
});
