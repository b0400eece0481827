import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  openTradingShop,
  STAFF_EMAIL,
  testSandbox,
} from './testing/cliProcess.js';

test('add-staff on a serving shop', async t => {
  const sandbox = testSandbox(t);
  const {server, staff, customer} = await openTradingShop(sandbox);

  await t.test(
    "refuses a customer's email and leaves the account alone",
    async () => {
      const {code, stderr} = await sandbox.addStaff('Mona@Example.com');
      assert.equal(code, 1);
      assert.match(stderr, /a customer's/);
      assert.equal((await customer.get('/me')).role, 'customer');
    },
  );

  await t.test('says what is wrong with its input', async () => {
    for (const [result, message] of [
      [sandbox.addStaff('new@example.com', 'short'), /The password/],
      [sandbox.addStaff('not an email'), /The email/],
      [sandbox.run(['add-staff', '--email', STAFF_EMAIL]), /--name/],
    ]) {
      const {code, stderr} = await result;
      assert.equal(code, 1);
      assert.match(stderr, message);
    }
  });

  await t.test(
    "resets an existing staff member's password and sign-ins",
    async () => {
      const password = ' كلمة سر جديدة ';
      const {code, stdout} = await sandbox.addStaff(STAFF_EMAIL, password);
      assert.equal(code, 0);
      assert.match(stdout, /^Reset the password/);
      await assert.rejects(staff.get('/me'), {status: 401});
      await assert.rejects(server.signIn(STAFF_EMAIL), {status: 400});
      assert.deepEqual(
        (await server.signIn(STAFF_EMAIL, password)).user,
        staff.user,
      );
    },
  );
});
