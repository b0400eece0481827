import {keyValueStore as storage} from './keyValueStore';

// Android cannot read back a large value. At three bytes a character at most, a piece stays under 256 KB.
const PIECE_LENGTH = 80_000;

const pieceKey = (key, index) => `piece/${index}/${key}`;
const pieceKeys = (key, count) =>
  Array.from({length: count}, (_, index) => pieceKey(key, index));
const pieceCount = async key => Number(await storage.getItem(key)) || 0;

function split(text) {
  const pieces = [];
  for (let start = 0; start < text.length;) {
    let end = start + PIECE_LENGTH;
    // Half an emoji would not survive the trip through UTF-8.
    if (text.codePointAt(end - 1) > 0xffff) {
      end -= 1;
    }
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

export async function readValue(key) {
  const keys = pieceKeys(key, await pieceCount(key));
  if (keys.length === 0) {
    return undefined;
  }
  const pieces = await storage.getMany(keys);
  return JSON.parse(keys.map(each => pieces[each]).join(''));
}

/** Stores the pieces and their count in one transaction; `undefined` erases the value. */
export async function writeValue(key, value) {
  const oldKeys = pieceKeys(key, await pieceCount(key).catch(() => 0));
  if (value === undefined) {
    await storage.removeMany([key, ...oldKeys]);
    return;
  }
  const pieces = split(JSON.stringify(value));
  await storage.setMany({
    [key]: String(pieces.length),
    ...Object.fromEntries(
      pieces.map((piece, index) => [pieceKey(key, index), piece]),
    ),
  });
  if (oldKeys.length > pieces.length) {
    await storage.removeMany(oldKeys.slice(pieces.length));
  }
}

export const storedKeys = async prefix =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
