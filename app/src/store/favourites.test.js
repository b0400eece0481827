import fc from 'fast-check';
import {signedIn, signedOut} from './account';
import {
  favouriteAdded,
  favouriteRemoved,
  favouritesSlice,
  favouritesSynced,
  removalSent,
} from './favourites';

const after = (...actions) =>
  actions.reduce(favouritesSlice.reducer, undefined);

test("a guest's removal is not sent to the account they sign in to", () => {
  const state = after(
    favouriteAdded('a'),
    favouriteRemoved('a'),
    signedIn({}),
    favouritesSynced({sentIds: [], serverIds: ['a']}),
  );
  expect(state).toMatchObject({ids: ['a'], added: [], removed: []});
});

test('signing out leaves nothing of the account', () => {
  const state = after(
    signedIn({}),
    favouriteAdded('a'),
    favouriteRemoved('b'),
    signedOut(),
  );
  expect(state).toEqual(favouritesSlice.getInitialState());
});

test('taps made while requests are out or their replies are lost all reach the server', () => {
  const taps = fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.boolean()));
  const round = fc.record({during: taps, isLost: fc.boolean()});
  const QUIET = {during: [], isLost: false};
  fc.assert(
    fc.property(fc.array(round), rounds => {
      let state = after(signedIn({}));
      const server = new Set();
      const wanted = new Set();
      const dispatch = action =>
        (state = favouritesSlice.reducer(state, action));

      for (const {during, isLost} of [...rounds, ...Array(4).fill(QUIET)]) {
        const [removal] = state.removed;
        const sentIds = removal ? [] : state.added;
        server.delete(removal);
        sentIds.forEach(id => server.add(id));
        for (const [id, isAdded] of during) {
          dispatch(isAdded ? favouriteAdded(id) : favouriteRemoved(id));
          wanted[isAdded ? 'add' : 'delete'](id);
        }
        if (!isLost) {
          dispatch(
            removal
              ? removalSent(removal)
              : favouritesSynced({sentIds, serverIds: [...server]}),
          );
        }
        expect([...state.ids].sort()).toEqual([...wanted].sort());
      }
      expect(server).toEqual(wanted);
    }),
    {seed: 3, numRuns: 200},
  );
});
