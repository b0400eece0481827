import {LIMITS} from '@fragrance-shop/rules';
import {Refusal} from '../platform/refusal.js';
import {hashPassword, passwordMatches} from '../platform/secrets.js';
import {minutesAfter} from '../platform/time.js';
import {write} from '../platform/write.js';
import {endSessions, startSession} from './sessions.js';
import {createUser, findUser, findUserByContact, updateUser} from './users.js';

const recentWrongPasswords = ({wrongPasswords, wrongPasswordAt}, now) =>
  wrongPasswordAt &&
  now < minutesAfter(wrongPasswordAt, LIMITS.signInLockMinutes)
    ? wrongPasswords
    : 0;

function refuseIfLocked(user, now, field) {
  if (recentWrongPasswords(user, now) >= LIMITS.signInTries) {
    throw new Refusal('too_many_attempts', field);
  }
}

/** Runs `work(tx, user)` if the password is the user's; otherwise counts the try and throws `refusal`. */
async function withPassword(shop, user, password, refusal, work) {
  refuseIfLocked(user, shop.clock().toISOString(), refusal.field);
  const matched = await passwordMatches(user.passwordHash, password);
  const passed = await write(shop, async tx => {
    // Hashing is slow, so the verdict waits for the lock: guesses sent at once get no extra tries.
    const current = await findUser(tx.db, 'id', user.id);
    refuseIfLocked(current, tx.now, refusal.field);
    if (matched && current.passwordHash === user.passwordHash) {
      await updateUser(tx, user.id, {wrongPasswords: 0});
      return {result: await work(tx, current)};
    }
    await updateUser(tx, user.id, {
      wrongPasswords: recentWrongPasswords(current, tx.now) + 1,
      wrongPasswordAt: tx.now,
    });
    return null;
  });
  if (!passed) {
    throw refusal;
  }
  return passed.result;
}

/** Ends everything that the old password opened, except the sign-in that is named. */
export async function replacePassword(tx, userId, passwordHash, keptTokenHash) {
  await updateUser(tx, userId, {passwordHash, wrongPasswords: 0});
  await endSessions(tx, userId, keptTokenHash);
  await tx.db.deleteFrom('resetCodes').where('userId', '=', userId).execute();
}

export async function signUp(shop, {name, email, phone, password}) {
  const passwordHash = await hashPassword(password);
  return write(shop, async tx =>
    startSession(
      tx,
      await createUser(tx, {
        role: 'customer',
        name,
        email,
        phone,
        passwordHash,
      }),
    ),
  );
}

export async function signIn(shop, {password, ...contact}) {
  const refusal = new Refusal('wrong_credentials', 'password');
  const user = await findUserByContact(shop.db, contact);
  if (!user) {
    // Takes as long as a wrong password does.
    await hashPassword(password);
    throw refusal;
  }
  return withPassword(shop, user, password, refusal, startSession);
}

export async function changePassword(
  shop,
  {id, tokenHash},
  {currentPassword, newPassword},
) {
  const user = await findUser(shop.db, 'id', id);
  if (user.deletedAt) {
    throw new Refusal('unauthenticated');
  }
  const passwordHash = await hashPassword(newPassword);
  await withPassword(
    shop,
    user,
    currentPassword,
    new Refusal('wrong_password', 'currentPassword'),
    tx => replacePassword(tx, id, passwordHash, tokenHash),
  );
}
