import {STARTER_NOTES, recipeProblem} from '@fragrance-shop/rules';
import {
  BLANK_DRAFT,
  allIds,
  noteToggle,
  suggestion,
  withinReach,
} from './wizard';

const notesById = new Map(STARTER_NOTES.map(note => [note.id, note]));
const draftWith = noteIds => ({
  ...BLANK_DRAFT,
  character: 'bold',
  family: 'oriental',
  noteIds: {...BLANK_DRAFT.noteIds, ...noteIds},
});
// The same luck every time is the hardest case for giving something new.
const suggest = draft => ({
  ...draft,
  ...suggestion(draft, STARTER_NOTES, () => 0.5),
});

test('each suggestion is valid, keeps the picks and differs from the last', () => {
  let draft = draftWith({top: ['mint'], base: ['musk']});
  for (let tap = 0; tap < 5; tap += 1) {
    const next = suggest(draft);
    expect(recipeProblem(next, notesById)).toBeNull();
    expect(allIds(next.noteIds)).toEqual(
      expect.arrayContaining(['mint', 'musk']),
    );
    expect(next.noteIds).not.toEqual(draft.noteIds);
    draft = next;
  }
});

test('a suggested note that is taken out and picked again is the shopper’s own', () => {
  let draft = suggest(draftWith({}));
  const [id] = draft.noteIds.heart;
  draft = {...draft, ...noteToggle(draft, 'heart', id)};
  draft = {...draft, ...noteToggle(draft, 'heart', id)};
  expect(suggest(draft).suggestedIds).not.toContain(id);
  expect(suggest(draft).noteIds.heart).toContain(id);
});

test('nine picks leave nothing to suggest', () => {
  const full = draftWith({
    top: ['mint', 'lemon', 'apple'],
    heart: ['rose', 'tea', 'sea'],
    base: ['musk', 'tonka', 'oud'],
  });
  expect(suggestion(full, STARTER_NOTES, () => 0.5)).toBeNull();
});

test('a draft cannot be further on than its choices allow', () => {
  const stepOf = draft => withinReach({...draft, step: 'name'}, notesById);
  expect(stepOf(BLANK_DRAFT).step).toBe('character');
  expect(stepOf(draftWith({top: ['mint'], heart: ['gone']}))).toMatchObject({
    step: 'notes',
    layer: 'heart',
  });
});
