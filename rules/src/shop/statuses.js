const STAFF = ['staff'];
const ANYONE = ['customer', 'staff'];

/** From each status: where an order may go, and who may take it there. */
const ORDER_TRANSITIONS = {
  placed: {confirmed: STAFF, cancelled: ANYONE},
  confirmed: {preparing: STAFF, cancelled: ANYONE},
  preparing: {shipped: STAFF, cancelled: STAFF},
  shipped: {out_for_delivery: STAFF},
  out_for_delivery: {delivered: STAFF, returned: STAFF},
  delivered: {returned: STAFF},
  cancelled: {},
  returned: {},
};

const CONSULTATION_TRANSITIONS = {
  new: {scheduled: STAFF, done: STAFF, cancelled: ANYONE},
  scheduled: {done: STAFF, cancelled: ANYONE},
  done: {},
  cancelled: {},
};

const stepsIn = table => (status, role) =>
  Object.keys(table[status]).filter(next => table[status][next].includes(role));

export const ORDER_STATUSES = Object.keys(ORDER_TRANSITIONS);
export const OPEN_ORDER_STATUSES = ORDER_STATUSES.slice(
  0,
  ORDER_STATUSES.indexOf('delivered'),
);
/** The steps of an order that goes well, for the timeline. */
export const ORDER_PATH = [...OPEN_ORDER_STATUSES, 'delivered'];
export const nextStatuses = stepsIn(ORDER_TRANSITIONS);

export const CONSULTATION_STATUSES = Object.keys(CONSULTATION_TRANSITIONS);
export const OPEN_CONSULTATION_STATUSES = ['new', 'scheduled'];
export const nextConsultationStatuses = stepsIn(CONSULTATION_TRANSITIONS);

export const REVIEW_STATUSES = ['pending', 'published', 'hidden'];
export const SUBSCRIPTION_STATUSES = ['active', 'paused', 'cancelled'];
