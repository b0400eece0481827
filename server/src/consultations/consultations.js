import {randomUUID} from 'node:crypto';
import {
  nextConsultationStatuses,
  OPEN_CONSULTATION_STATUSES,
} from '@fragrance-shop/rules';
import {getVisibleRow} from '../platform/ownership.js';
import {readPage} from '../platform/paging.js';
import {Refusal} from '../platform/refusal.js';
import {needsStatusChange} from '../platform/statusChange.js';

const toConsultation = ({seq, answers, ...request}) => ({
  ...request,
  answers: JSON.parse(answers),
});

const requestsOf = (db, userId) =>
  db.selectFrom('consultations').selectAll().where('userId', '=', userId);

export const listOwnConsultations = (db, userId, page) =>
  readPage(requestsOf(db, userId), page, {toItem: toConsultation});

export function listConsultationQueue(db, {status, ...page}) {
  const queue = db
    .selectFrom('consultations')
    .innerJoin('users', 'users.id', 'consultations.userId')
    .selectAll('consultations')
    .select('users.name as customerName')
    .where('status', '=', status);
  return readPage(queue, page, {
    newestFirst: !OPEN_CONSULTATION_STATUSES.includes(status),
    toItem: toConsultation,
  });
}

export async function requestConsultation(
  tx,
  userId,
  {slot, phone, ...answers},
) {
  // A closed request never reopens, so only the latest can be open.
  const latest = await requestsOf(tx.db, userId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (OPEN_CONSULTATION_STATUSES.includes(latest?.status)) {
    throw new Refusal('consultation_open');
  }
  const row = {
    id: randomUUID(),
    userId,
    answers: JSON.stringify(answers),
    slot,
    phone,
    status: 'new',
    createdAt: tx.now,
  };
  await tx.db.insertInto('consultations').values(row).execute();
  return toConsultation(row);
}

export async function changeConsultationStatus(tx, user, id, change) {
  const row = await getVisibleRow(tx.db, 'consultations', id, user);
  const state = {
    current: row.status,
    allowed: nextConsultationStatuses(row.status, user.role),
    role: user.role,
  };
  if (needsStatusChange(state, change)) {
    await tx.db
      .updateTable('consultations')
      .set({status: change.status})
      .where('id', '=', id)
      .execute();
  }
  return toConsultation({...row, status: change.status});
}
