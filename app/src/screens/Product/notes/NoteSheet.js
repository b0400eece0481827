import {weightClass} from '@fragrance-shop/rules';
import {Button} from '../../../components/Button';
import {IconLine} from '../../../components/IconLine';
import {NoteMark} from '../../../components/notes/NoteMark';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useScentSentences} from '../../../i18n/scentSentences';
import {useLocale} from '../../../i18n/useLocale';
import {useCatalogue} from '../../../queries/catalogue';
import {withNote} from '../../../search/filters';
import {openTab} from '../../../services/navigator';

const WEIGHT_ICONS = {
  light: 'feather',
  medium: 'scale-balance',
  heavy: 'anchor',
};

export function NoteSheet({note, onClose}) {
  const {t, nameOf, descriptionOf} = useLocale();
  const {noteName} = useScentSentences();
  const count = withNote(useCatalogue().products, note.id).length;
  const smell = descriptionOf(note);
  const weight = weightClass(note);
  return (
    <Sheet
      visible
      onClose={onClose}
      leading={<NoteMark note={note} size={56} />}
      title={nameOf(note)}
      subtitle={`${t(`common.accord.${note.accord}`)} · ${t(`product.note.usually.${note.layer}`)}`}>
      {smell ? (
        <Text variant="large" color="prose" ownWords>
          {smell}
        </Text>
      ) : null}
      <IconLine
        icon={WEIGHT_ICONS[weight]}
        text={t(`product.note.weight.${weight}`)}
      />
      {count > 0 ? (
        <Button
          kind="outline"
          title={t('product.note.seeAll', {count, note: noteName(note)})}
          onPress={() => {
            onClose();
            openTab('Catalogue', {note: note.id});
          }}
        />
      ) : null}
    </Sheet>
  );
}
