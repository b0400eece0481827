import {REFUSALS} from '@fragrance-shop/rules';

// Every other code is a 400. A wrong password is one of those: 401 makes the app sign out.
const CODES_BY_STATUS = {
  401: ['unauthenticated'],
  403: ['forbidden', 'review_not_buyer', 'reset_for_staff'],
  404: ['not_found'],
  409: [
    'address_in_use',
    'cancel_too_late',
    'catalogue_full',
    'consultation_open',
    'email_taken',
    'id_taken',
    'last_staff',
    'no_product_to_send',
    'phone_taken',
    'review_exists',
    'shipment_not_waiting',
    'status_not_allowed',
    'status_stale',
    'subscription_missing',
    'total_changed',
  ],
  413: ['photo_too_large', 'photo_too_many_pixels', 'request_too_large'],
  415: ['not_json', 'photo_format', 'photo_heic'],
  422: ['idempotency_key_reused'],
  429: ['too_many_attempts', 'too_many_requests'],
  500: ['server_error'],
};

const STATUS_BY_CODE = new Map(
  Object.entries(CODES_BY_STATUS).flatMap(([status, codes]) =>
    codes.map(code => [code, Number(status)]),
  ),
);

/** The shop saying no. `code` is a key of REFUSALS; `extra` joins the reply. */
export class Refusal extends Error {
  constructor(code, field, extra) {
    super(REFUSALS[code]);
    this.code = code;
    this.field = field;
    this.statusCode = STATUS_BY_CODE.get(code) ?? 400;
    this.body = {code, message: this.message, field, ...extra};
  }
}

export const notFound = () => new Refusal('not_found');

export function parseOrRefuse(schema, input) {
  const {success, data, error} = schema.safeParse(input);
  if (success) {
    return data;
  }
  const [{message, path}] = error.issues;
  throw new Refusal(
    message in REFUSALS ? message : 'invalid_request',
    path.join('.') || undefined,
  );
}
