import {POINTS} from '@fragrance-shop/rules';
import {findUser, updateUser} from '../accounts/users.js';
import {Refusal} from '../platform/refusal.js';
import {addPoints} from './ledger.js';

const firstOrderOf = (db, userId) =>
  db
    .selectFrom('orders')
    .select(['id', 'status'])
    .where('userId', '=', userId)
    .orderBy('number')
    .limit(1);

/** Why this user can no longer enter a friend's code, or null if they can. */
export async function referralBar(db, user) {
  if (user.referredBy) {
    return 'referral_used';
  }
  return (await firstOrderOf(db, user.id).executeTakeFirst())
    ? 'referral_too_late'
    : null;
}

function inviterBar(inviter, user) {
  if (!inviter) {
    return 'referral_unknown';
  }
  if (inviter.id === user.id) {
    return 'referral_own';
  }
  return inviter.referredBy === user.id ? 'referral_mutual' : null;
}

export async function enterInviteCode(tx, user, code) {
  const inviter = await findUser(tx.db, 'inviteCode', code);
  const bar = (await referralBar(tx.db, user)) ?? inviterBar(inviter, user);
  if (bar) {
    throw new Refusal(bar, 'code');
  }
  await updateUser(tx, user.id, {referredBy: inviter.id});
  return {...user, referredBy: inviter.id};
}

/**
 * Pays both people once the friend's first surviving order has been delivered. Call it whenever
 * one of the friend's orders closes: cancelling the first can put a delivered one in its place.
 */
export async function settleReferral(tx, friend) {
  if (!friend.referredBy || friend.referralPaid) {
    return;
  }
  const first = await firstOrderOf(tx.db, friend.id)
    .where('status', 'not in', ['cancelled', 'returned'])
    .executeTakeFirst();
  if (first?.status !== 'delivered') {
    return;
  }
  const bonus = {reason: 'referral', orderId: first.id};
  await addPoints(tx, {
    ...bonus,
    userId: friend.referredBy,
    delta: POINTS.inviterBonus,
  });
  await addPoints(tx, {...bonus, userId: friend.id, delta: POINTS.friendBonus});
  await updateUser(tx, friend.id, {referralPaid: 1});
}
