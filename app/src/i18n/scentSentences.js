import {LAYERS, layerLeaders} from '@fragrance-shop/rules';
import {useMemo} from 'react';
import {arabicMidSentence, englishMidSentence} from './noteNames';
import {useLocale} from './useLocale';

const NAMED_PER_LAYER = 2;

// The summary's middle verb follows the strongest note of the heart.
const TURN_BY_ACCORD = {
  amber: 'warms',
  spicy: 'warms',
  sweet: 'warms',
  floral: 'blooms',
  woody: 'deepens',
  smoky: 'deepens',
  fruity: 'softens',
  musky: 'softens',
  powdery: 'softens',
  aquatic: 'drifts',
  citrus: 'drifts',
  green: 'drifts',
};

export function scentSentences({t, language, list}) {
  const noteName = note =>
    language === 'ar' && note.nameAr
      ? arabicMidSentence(note.nameAr)
      : englishMidSentence(note.name);
  const noteList = notes => list(notes.map(noteName));

  function summary(layers) {
    const leaders = layerLeaders(layers, NAMED_PER_LAYER);
    if (LAYERS.some(layer => leaders[layer].length === 0)) {
      const notes = Object.values(leaders).flat();
      return notes.length > 0
        ? t('scent.summary.partial', {notes: noteList(notes)})
        : '';
    }
    return t(`scent.summary.${TURN_BY_ACCORD[leaders.heart[0].accord]}`, {
      top: noteList(leaders.top),
      heart: noteList(leaders.heart),
      base: noteList(leaders.base),
    });
  }

  const similarity = ({sharedNotes, moreAccord}) =>
    t(`scent.similarity.${moreAccord ?? 'alike'}`, {
      notes: noteList(sharedNotes),
    });

  const estimateReason = ({band, reasons}) =>
    t(`scent.estimateReason.${reasons.length > 0 ? band : 'nothingHeavy'}`, {
      notes: noteList(reasons),
    });

  return {noteName, noteList, summary, similarity, estimateReason};
}

export function useScentSentences() {
  const locale = useLocale();
  return useMemo(() => scentSentences(locale), [locale]);
}
