import {Refusal} from '../platform/refusal.js';
import {newToken, sha256} from '../platform/secrets.js';
import {minutesAfter} from '../platform/time.js';
import {toUser} from './users.js';

const SESSION_MINUTES = 365 * 24 * 60;

const sessionsOf = (tx, userId) =>
  tx.db.deleteFrom('sessions').where('userId', '=', userId);

export async function startSession(tx, user) {
  const token = newToken();
  await sessionsOf(tx, user.id).where('expiresAt', '<=', tx.now).execute();
  await tx.db
    .insertInto('sessions')
    .values({
      tokenHash: sha256(token),
      userId: user.id,
      expiresAt: minutesAfter(tx.now, SESSION_MINUTES),
    })
    .execute();
  return {token, user: toUser(user)};
}

export const endSession = (tx, {id, tokenHash}) =>
  sessionsOf(tx, id).where('tokenHash', '=', tokenHash).execute();

export const endSessions = (tx, userId, keptTokenHash = '') =>
  sessionsOf(tx, userId).where('tokenHash', '!=', keptTokenHash).execute();

export const forgetDevice = (tx, userId, token) =>
  tx.db
    .deleteFrom('deviceTokens')
    .where('token', '=', token)
    .where('userId', '=', userId)
    .execute();

/** A sign-in has one device, which goes when the sign-in ends. A device follows its latest sign-in. */
export async function registerDevice(
  tx,
  {id: userId, tokenHash},
  {token, platform},
) {
  await tx.db
    .deleteFrom('deviceTokens')
    .where(eb => eb.or({token, tokenHash}))
    .execute();
  await tx.db
    .selectFrom('sessions')
    .select('userId')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
  await tx.db
    .insertInto('deviceTokens')
    .values({token, userId, platform, tokenHash})
    .execute();
}
