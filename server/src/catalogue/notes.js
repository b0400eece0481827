import {randomUUID} from 'node:crypto';
import {noteSchema} from '@fragrance-shop/rules';
import {notFound, parseOrRefuse, Refusal} from '../platform/refusal.js';
import {toNote} from './rows.js';
import {markCatalogueChanged} from './snapshot.js';

const toRow = ({id = randomUUID(), ...details}) => ({
  id,
  details: JSON.stringify(details),
});

export async function createNotes(tx, notes) {
  const rows = await tx.db
    .insertInto('notes')
    .values(notes.map(toRow))
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .execute();
  if (rows.length < notes.length) {
    throw new Refusal('id_taken', 'id');
  }
  await markCatalogueChanged(tx);
  return rows.map(toNote);
}

export async function changeNote(tx, id, changes) {
  const stored = await tx.db
    .selectFrom('notes')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const note = parseOrRefuse(noteSchema, {...toNote(stored), ...changes, id});
  await tx.db
    .updateTable('notes')
    .set({details: toRow(note).details})
    .where('id', '=', id)
    .execute();
  await markCatalogueChanged(tx);
  return note;
}
