import {readValue, storedKeys, writeValue} from '../services/storage';

/** Stored with every value. Raising it needs a migration in `readSaved`, and a test. */
const FORMAT_VERSION = 1;

/** Resolves to undefined when the value is missing or unreadable, which costs no other value. */
export const readSaved = key =>
  readValue(key).then(
    stored => (stored?.version === FORMAT_VERSION ? stored.value : undefined),
    () => undefined,
  );

export async function readAllSaved(prefix) {
  const keys = await storedKeys(prefix).catch(() => []);
  const entries = await Promise.all(
    keys.map(async key => [key.slice(prefix.length), await readSaved(key)]),
  );
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

export const writeSaved = (key, value) =>
  writeValue(
    key,
    value === undefined ? undefined : {version: FORMAT_VERSION, value},
  );

/**
 * Keeps one value on the phone in step with the store. Writes run in order and skip to the
 * newest value. The promise rejects if that value was not stored; the next call tries again.
 */
export function createWriter(write, storedValue) {
  let stored = storedValue;
  let wanted = storedValue;
  let queue = Promise.resolve();
  const catchUp = async () => {
    const value = wanted;
    if (value !== stored) {
      await write(value);
      stored = value;
    }
  };
  return value => {
    wanted = value;
    queue = queue.then(catchUp, catchUp);
    return queue;
  };
}
