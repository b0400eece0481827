import {Refusal} from './refusal.js';
import {sha256} from './secrets.js';

// A route's `config`. One that names none of these needs a signed-in user.
export const PUBLIC = {access: 'public'};
export const GUESTS_TOO = {access: 'guestsToo'};
export const STAFF = {access: 'staff'};

const findSession = ({db, clock}, token) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.role', 'sessions.tokenHash'])
    .where('tokenHash', '=', sha256(token))
    .where('expiresAt', '>', clock().toISOString())
    .executeTakeFirst();

/** Sets `request.user` to `{id, role, tokenHash}`, before any body is read. */
export function requireSignIn(app, shop) {
  app.decorateRequest('user', null);
  app.addHook('onRequest', async request => {
    const {access} = request.routeOptions.config;
    const {authorization} = request.headers;
    if (
      access === PUBLIC.access ||
      (access === GUESTS_TOO.access && !authorization)
    ) {
      return;
    }
    const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
    request.user = token && (await findSession(shop, token));
    if (!request.user) {
      throw new Refusal('unauthenticated');
    }
    if (access === STAFF.access && request.user.role !== 'staff') {
      throw new Refusal('forbidden');
    }
  });
}
