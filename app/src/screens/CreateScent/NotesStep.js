import {NOTES_PER_LAYER, notesFor} from '@fragrance-shop/rules';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {LinkButton} from '../../components/Button';
import {showToast} from '../../components/Toast';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogue} from '../../queries/catalogue';
import {lightTick} from '../../services/haptics';
import {space} from '../../theme';
import {Option} from './Option';
import {noteToggle, suggestion} from './wizard';

export function NotesStep({draft, current, update}) {
  const {t, nameOf, descriptionOf} = useLocale();
  const {notes, notesById} = useCatalogue();
  const {layer, character, family} = draft;
  const chosenIds = draft.noteIds[layer];
  const offered = notesFor(draft, notes);
  const withdrawnIds = chosenIds.filter(
    id => !offered.some(note => note.id === id),
  );

  const toggle = useCallback(
    id => {
      const change = noteToggle(current(), layer, id);
      if (!change) {
        showToast(t(`create.notes.full.${layer}`, NOTES_PER_LAYER));
        return;
      }
      update(change);
      if (change.noteIds[layer].includes(id)) {
        lightTick();
      }
    },
    [current, update, layer, t],
  );

  function suggest() {
    const change = suggestion(current(), notes, Math.random);
    if (change) {
      update(change);
      lightTick();
    } else {
      showToast(t('create.notes.noRoom'));
    }
  }

  return (
    <View style={styles.step}>
      <LinkButton
        icon="creation"
        title={t(`create.notes.suggest.${character}.${family}`)}
        onPress={suggest}
      />
      <View
        role="group"
        aria-label={t(`common.layer.${layer}`)}
        style={styles.options}>
        {withdrawnIds.map(id => {
          const note = notesById.get(id);
          return (
            <Option
              key={id}
              role="checkbox"
              value={id}
              note={note}
              title={note ? nameOf(note) : t('create.notes.unknown')}
              line={t('create.notes.withdrawn')}
              isChosen
              isFlagged
              onPress={toggle}
            />
          );
        })}
        {offered.map(note => (
          <Option
            key={note.id}
            role="checkbox"
            value={note.id}
            note={note}
            title={nameOf(note)}
            line={descriptionOf(note)}
            isChosen={chosenIds.includes(note.id)}
            onPress={toggle}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: {paddingHorizontal: space.gutter},
  options: {gap: space.sm},
});
