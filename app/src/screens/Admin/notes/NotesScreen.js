import {NoteMark} from '../../../components/notes/NoteMark';
import {Row} from '../../../components/Row';
import {useLocale} from '../../../i18n/useLocale';
import {useCatalogueRead} from '../../../queries/catalogue';
import {searchNotes} from '../../../search/searchNotes';
import {SearchableList} from '../editing/SearchableList';

export function NotesScreen({navigation}) {
  const {t, nameOf} = useLocale();
  return (
    <SearchableList
      subject="notes"
      read={useCatalogueRead()}
      find={({notes}, typed) => searchNotes(notes, typed)}
      onAdd={() => navigation.navigate('AdminNote')}
      renderItem={note => (
        <Row
          leading={<NoteMark note={note} size={36} />}
          title={nameOf(note)}
          subtitle={[
            t(`common.layer.${note.layer}`),
            t(`common.family.${note.family}`),
            t(`common.accord.${note.accord}`),
          ].join(' · ')}
          detail={note.active ? undefined : t('admin.notes.retired')}
          onPress={() => navigation.navigate('AdminNote', {id: note.id})}
        />
      )}
    />
  );
}
