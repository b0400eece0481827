import {CONSULTATION_STATUSES, consultationSchema} from '@fragrance-shop/rules';
import {z} from 'zod';
import {STAFF} from '../platform/authentication.js';
import {pageQuery} from '../platform/paging.js';
import {idParams} from '../platform/requests.js';
import {write, writeAs} from '../platform/write.js';
import {
  changeConsultationStatus,
  listConsultationQueue,
  listOwnConsultations,
  requestConsultation,
} from './consultations.js';

const status = z.enum(CONSULTATION_STATUSES);

export function consultationRoutes(app, shop) {
  app.get(
    '/consultations',
    {
      schema: {
        summary: "The caller's requests, newest first",
        querystring: pageQuery(),
      },
    },
    ({user, query}) => listOwnConsultations(shop.db, user.id, query),
  );

  app.post(
    '/consultations',
    {schema: {summary: 'Ask for a consultation', body: consultationSchema}},
    ({user, body}) =>
      writeAs(shop, user.id, tx => requestConsultation(tx, user.id, body)),
  );

  app.patch(
    '/consultations/:id',
    {
      schema: {
        summary: 'Move a request on, or cancel it',
        params: idParams(),
        body: z.object({status, from: status.nullish()}),
      },
    },
    ({user, params, body}) =>
      write(shop, tx => changeConsultationStatus(tx, user, params.id, body)),
  );

  app.get(
    '/admin/consultations',
    {
      config: STAFF,
      schema: {
        summary: 'The consultation queue',
        querystring: pageQuery({status: status.default('new')}),
      },
    },
    ({query}) => listConsultationQueue(shop.db, query),
  );
}
