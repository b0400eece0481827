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
  heavy: 'weight',
};

export function NoteSheet({note, onClose}) {
  const {t, nameOf, descriptionOf} = useLocale();
  const {noteName} = useScentSentences();
  const count = withNote(useCatalogue().products, note.id).length;
  const smell = descriptionOf(note);
  const weight = weightClass(note);

  function showFragrances() {
    onClose();
    openTab('Catalogue', {note: note.id});
  }

  return (
    <Sheet
      visible
      title={nameOf(note)}
      subtitle={t(`product.note.usually.${note.layer}`, {
        accord: t(`common.accord.${note.accord}`),
      })}
      leading={<NoteMark note={note} size={56} />}
      onClose={onClose}>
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
          title={t('product.note.see', {count, note: noteName(note)})}
          onPress={showFragrances}
        />
      ) : null}
    </Sheet>
  );
}
