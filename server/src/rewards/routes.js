import {referralSchema} from '@fragrance-shop/rules';
import {findUser, toUser} from '../accounts/users.js';
import {pageQuery, readPage} from '../platform/paging.js';
import {writeAs} from '../platform/write.js';
import {entriesOf} from './ledger.js';
import {enterInviteCode, referralBar} from './referrals.js';

async function readRewards(db, userId, query) {
  const user = await findUser(db, 'id', userId);
  return {
    balance: user.pointsBalance,
    inviteCode: user.inviteCode,
    referred: user.referredBy !== null,
    canEnterCode: !(await referralBar(db, user)),
    ...(await readPage(entriesOf(db, userId), query, {
      toItem: ({seq, ...entry}) => entry,
    })),
  };
}

export function rewardRoutes(app, shop) {
  app.get(
    '/points',
    {
      schema: {
        summary: 'Balance and history, newest first',
        querystring: pageQuery(),
      },
    },
    ({user, query}) => readRewards(shop.db, user.id, query),
  );

  app.post(
    '/referral',
    {schema: {summary: "Enter a friend's code", body: referralSchema}},
    async ({user, body}) =>
      toUser(
        await writeAs(shop, user.id, (tx, friend) =>
          enterInviteCode(tx, friend, body.code),
        ),
      ),
  );
}
