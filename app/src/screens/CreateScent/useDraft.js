import {useCallback} from 'react';
import {useSelector, useStore} from 'react-redux';
import {selectCatalogue, useCatalogue} from '../../queries/catalogue';
import {selectCartLines} from '../../store/cart';
import {draftKept, selectDraft} from '../../store/draft';
import {BLANK_DRAFT, draftOfLine, withinReach} from './wizard';

const selectLine = (state, lineId) =>
  selectCartLines(state).find(
    ({id, type}) => id === lineId && type === 'custom',
  );

function shownDraft(saved, line, notesById) {
  const start = line ? draftOfLine(line) : BLANK_DRAFT;
  return withinReach(saved ?? start, notesById);
}

/**
 * The scent being made or, given a cart line's id, that line being edited.
 * `current()` reads the store afresh, since a second tap can land before a render.
 */
export function useDraft(wantedLineId) {
  const store = useStore();
  const {notesById} = useCatalogue();
  const line = useSelector(state => selectLine(state, wantedLineId));
  const lineId = line?.id;
  const saved = useSelector(state => selectDraft(state, lineId));

  const current = useCallback(() => {
    const state = store.getState();
    const known = selectCatalogue(state).notesById;
    return shownDraft(selectDraft(state, lineId), line, known);
  }, [store, line, lineId]);

  const update = useCallback(
    change => {
      const known = selectCatalogue(store.getState()).notesById;
      const draft = withinReach({...current(), ...change}, known);
      store.dispatch(draftKept({lineId, draft}));
    },
    [store, current, lineId],
  );

  return {
    draft: shownDraft(saved, line, notesById),
    lineId,
    isStarted: Boolean(saved),
    current,
    update,
    discard: () => store.dispatch(draftKept({lineId, draft: null})),
  };
}
