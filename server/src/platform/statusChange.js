import {Refusal} from './refusal.js';

/**
 * Whether a requested `{status, from}` has anything left to do; refuses one that is not allowed.
 * A repeat is harmless, because phones resend requests by themselves.
 */
export function needsStatusChange({current, allowed, role}, {status, from}) {
  if (role !== 'staff' && status !== 'cancelled') {
    throw new Refusal('forbidden');
  }
  if (status === current) {
    return false;
  }
  if (from && from !== current) {
    throw new Refusal('status_stale', 'status');
  }
  if (!allowed.includes(status)) {
    throw new Refusal(
      role === 'staff' ? 'status_not_allowed' : 'cancel_too_late',
      'status',
    );
  }
  return true;
}
