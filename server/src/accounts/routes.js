import {
  changePasswordSchema,
  contactSchema,
  deviceSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
} from '@fragrance-shop/rules';
import {PUBLIC, STAFF} from '../platform/authentication.js';
import {idParams} from '../platform/requests.js';
import {write} from '../platform/write.js';
import {changePassword, signIn, signUp} from './passwords.js';
import {issueResetCode, resetPassword} from './resetCodes.js';
import {endSession, forgetDevice, registerDevice} from './sessions.js';
import {findUser, toUser} from './users.js';

// Generous, since many Egyptian phones share one address. The tight limit is per account.
const PER_ADDRESS = {...PUBLIC, rateLimit: {max: 300, timeWindow: '1 minute'}};

export function accountRoutes(app, shop) {
  app.post(
    '/auth/signup',
    {
      config: PER_ADDRESS,
      schema: {summary: 'Create a customer account', body: signUpSchema},
    },
    ({body}) => signUp(shop, body),
  );

  app.post(
    '/auth/login',
    {config: PER_ADDRESS, schema: {summary: 'Sign in', body: signInSchema}},
    ({body}) => signIn(shop, body),
  );

  app.post(
    '/auth/logout',
    {schema: {summary: 'Revoke this token'}},
    async ({user}) => {
      await write(shop, tx => endSession(tx, user));
      return {};
    },
  );

  app.post(
    '/auth/reset-password',
    {
      config: PER_ADDRESS,
      schema: {
        summary: 'Set a password with a code from staff',
        body: resetPasswordSchema,
      },
    },
    ({body}) => resetPassword(shop, body),
  );

  app.post(
    '/admin/reset-codes',
    {
      config: STAFF,
      schema: {summary: 'Issue a customer a reset code', body: contactSchema},
    },
    ({body}) => issueResetCode(shop, body),
  );

  app.get('/me', {schema: {summary: 'The signed-in user'}}, async ({user}) =>
    toUser(await findUser(shop.db, 'id', user.id)),
  );

  app.post(
    '/me/password',
    {schema: {summary: 'Change password', body: changePasswordSchema}},
    async ({user, body}) => {
      await changePassword(shop, user, body);
      return {};
    },
  );

  app.post(
    '/devices',
    {schema: {summary: 'Register this device', body: deviceSchema}},
    async ({user, body}) => {
      await write(shop, tx => registerDevice(tx, user, body));
      return {...body, userId: user.id};
    },
  );

  app.delete(
    '/devices/:token',
    {schema: {summary: 'Unregister a device', params: idParams('token')}},
    async ({user, params}) => {
      await write(shop, tx => forgetDevice(tx, user.id, params.token));
      return {};
    },
  );
}
