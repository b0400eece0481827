import {keyValueStore} from './keyValueStore';
import {readValue, writeValue} from './storage';

const storedPieces = async () =>
  Object.values(await keyValueStore.getMany(await keyValueStore.getAllKeys()));

const fullCatalogue = Array.from({length: 2000}, (_, index) => ({
  id: `scent-${index}`,
  description: 'Rose 🌹 '.repeat(142),
  descriptionAr: 'ورد 🌹 '.repeat(166),
}));

test('2,000 full-length products are stored in readable pieces and come back whole', async () => {
  await writeValue('catalogue', fullCatalogue);

  for (const piece of await storedPieces()) {
    expect(Buffer.byteLength(piece)).toBeLessThanOrEqual(256 * 1024);
    expect(piece.isWellFormed()).toBe(true);
  }
  expect(await readValue('catalogue')).toEqual(fullCatalogue);
});

test('a value that shrinks or is erased leaves no pieces behind', async () => {
  await writeValue('catalogue', fullCatalogue);
  await writeValue('catalogue', ['small']);
  expect((await storedPieces()).sort()).toEqual(['1', '["small"]']);

  await writeValue('catalogue', undefined);
  expect(await storedPieces()).toEqual([]);
  expect(await readValue('catalogue')).toBeUndefined();
});
