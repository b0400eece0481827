import {selectUser} from './account';
import {repliesRestored} from './replies';
import {createWriter, readAllSaved, writeSaved} from './saved';

const PREFIX = 'reply/';

export const readReplies = () => readAllSaved(PREFIX);

/** Restores the saved replies behind the first screen, then stores each one as it changes. */
export async function keepReplies(store, reading, onWriteFailed) {
  const userId = selectUser(store.getState())?.id;
  let previous = await reading;
  const sameUser = userId && userId === selectUser(store.getState())?.id;
  const usable = Object.entries(previous)
    .filter(([, {scope}]) => scope === 'public' || sameUser)
    // Frozen at the top, a reply is not walked product by product by Immer.
    .map(([key, reply]) => [key, Object.freeze(reply)]);

  const writers = new Map();
  store.subscribe(() => {
    const {byKey} = store.getState().replies;
    if (byKey === previous) {
      return;
    }
    for (const key of Object.keys({...previous, ...byKey})) {
      if (byKey[key]?.data !== previous[key]?.data) {
        if (!writers.has(key)) {
          const write = reply => writeSaved(PREFIX + key, reply);
          writers.set(key, createWriter(write, previous[key]));
        }
        writers.get(key)(byKey[key]).catch(onWriteFailed);
      }
    }
    previous = byKey;
  });
  store.dispatch(repliesRestored(Object.fromEntries(usable)));
}
