import {useState} from 'react';
import {Chip, ChipRow} from '../../../components/Chip';
import {toggled} from '../../../components/form/ChipsField';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {NoteMark} from '../../../components/notes/NoteMark';
import {SearchField} from '../../../components/SearchField';
import {useLocale} from '../../../i18n/useLocale';
import {useCatalogue} from '../../../queries/catalogue';
import {searchNotes} from '../../../search/searchNotes';

const MOST_OFFERED = 6;

/** A layer's notes. It offers the layer's usual notes until a search finds any other. */
export function NotePicker({layer, value, onChange, error}) {
  const {t, nameOf} = useLocale();
  const {notes, notesById} = useCatalogue();
  const [typed, setTyped] = useState('');
  const label = t(`admin.products.layer.${layer}`);
  const offered = searchNotes(notes, typed)
    .filter(note => note.active && !value.includes(note.id))
    .filter(note => typed.trim() || note.layer === layer)
    .slice(0, MOST_OFFERED);

  const chip = (note, chosen) => (
    <Chip
      key={note.id}
      title={nameOf(note)}
      label={t('admin.products.noteIn', {note: nameOf(note), layer: label})}
      selected={chosen}
      leading={<NoteMark note={note} size={22} />}
      trailingIcon={chosen ? 'close' : 'plus'}
      onPress={() => {
        setTyped('');
        onChange(toggled(value, note.id));
      }}
    />
  );

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={
        offered.length === 0 && typed
          ? t('admin.products.noSuchNote')
          : undefined
      }>
      {value.length > 0 ? (
        <ChipRow>
          {value
            .flatMap(id => notesById.get(id) ?? [])
            .map(note => chip(note, true))}
        </ChipRow>
      ) : null}
      <SearchField
        label={t('admin.products.findIn', {layer: label})}
        placeholder={t('admin.notes.search')}
        value={typed}
        onChangeText={setTyped}
      />
      <ChipRow>{offered.map(note => chip(note, false))}</ChipRow>
    </FieldFrame>
  );
}
