import {LIMITS} from '@fragrance-shop/rules';
import {Refusal} from '../platform/refusal.js';
import {hashPassword, newCode, passwordMatches} from '../platform/secrets.js';
import {minutesAfter} from '../platform/time.js';
import {write} from '../platform/write.js';
import {replacePassword} from './passwords.js';
import {startSession} from './sessions.js';
import {contactField, findUser, findUserByContact} from './users.js';

/** A new code replaces the customer's earlier one. */
export async function issueResetCode(shop, contact) {
  const code = newCode();
  const codeHash = await hashPassword(code);
  return write(shop, async tx => {
    const user = await findUserByContact(tx.db, contact);
    if (user?.role !== 'customer') {
      throw new Refusal(
        user ? 'reset_for_staff' : 'account_unknown',
        contactField(contact),
      );
    }
    const expiresAt = minutesAfter(tx.now, LIMITS.resetCodeMinutes);
    const issued = {codeHash, expiresAt, triesLeft: LIMITS.resetCodeTries};
    await tx.db
      .insertInto('resetCodes')
      .values({userId: user.id, ...issued})
      .onConflict(conflict => conflict.column('userId').doUpdateSet(issued))
      .execute();
    return {code, expiresAt, name: user.name};
  });
}

// The try is spent before the code is compared, so guesses sent at once get no extra ones.
const spendTry = (shop, userId) =>
  write(shop, tx =>
    tx.db
      .updateTable('resetCodes')
      .set(eb => ({triesLeft: eb('triesLeft', '-', 1)}))
      .where('userId', '=', userId)
      .where('triesLeft', '>', 0)
      .where('expiresAt', '>', tx.now)
      .returning('codeHash')
      .executeTakeFirst(),
  );

export async function resetPassword(shop, {code, password, ...contact}) {
  const wrongCode = () => new Refusal('reset_code_wrong', 'code');
  const user = await findUserByContact(shop.db, contact);
  const issued = user && (await spendTry(shop, user.id));
  if (!issued || !(await passwordMatches(issued.codeHash, code))) {
    throw wrongCode();
  }
  const passwordHash = await hashPassword(password);
  return write(shop, async tx => {
    await tx.db
      .deleteFrom('resetCodes')
      .where('userId', '=', user.id)
      .where('codeHash', '=', issued.codeHash)
      .returning('userId')
      .executeTakeFirstOrThrow(wrongCode);
    await replacePassword(tx, user.id, passwordHash);
    return startSession(tx, await findUser(tx.db, 'id', user.id));
  });
}
