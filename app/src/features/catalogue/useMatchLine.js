import {useCallback} from 'react';
import {useScentSentences} from '../../i18n/scentSentences';
import {useLocale} from '../../i18n/useLocale';

/** Gives the line that says which of a product's notes a search found, if any did. */
export function useMatchLine({notesMatched}) {
  const {t} = useLocale();
  const {noteList} = useScentSentences();
  return useCallback(
    product => {
      const notes = notesMatched(product);
      return notes.length > 0
        ? t('catalogue.withNotes', {notes: noteList(notes)})
        : undefined;
    },
    [notesMatched, noteList, t],
  );
}
