import {CHARACTERS, FAMILIES} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {useScentSentences} from '../../i18n/scentSentences';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogue} from '../../queries/catalogue';
import {space} from '../../theme';
import {Option} from './Option';
import {allIds, familyChange} from './wizard';

const ICONS = {
  fresh: 'waves',
  bold: 'fire',
  elegant: 'diamond-stone',
  sensual: 'weather-night',
  playful: 'creation',
  oriental: 'oil-lamp',
  floral: 'flower',
  woody: 'pine-tree',
};

function Choice({subject, values, chosen, onChoose}) {
  const {t} = useLocale();
  const question = t(`create.${subject}.question`);
  return (
    <View style={styles.step}>
      <Text role="heading" variant="title">
        {question}
      </Text>
      <View role="radiogroup" aria-label={question} style={styles.options}>
        {values.map(value => (
          <Option
            key={value}
            role="radio"
            value={value}
            icon={ICONS[value]}
            title={t(`common.${subject}.${value}`)}
            line={t(`create.${subject}.${value}`)}
            isChosen={value === chosen}
            onPress={onChoose}
          />
        ))}
      </View>
    </View>
  );
}

export function CharacterStep({draft, update}) {
  return (
    <Choice
      subject="character"
      values={CHARACTERS}
      chosen={draft.character}
      onChoose={character => update({character})}
    />
  );
}

export function FamilyStep({draft, current, update}) {
  const {t} = useLocale();
  const {noteList} = useScentSentences();
  const {notesById} = useCatalogue();

  function choose(family) {
    const before = current();
    const change = familyChange(before, family, notesById);
    const dropped = allIds(before.noteIds)
      .filter(id => !allIds(change.noteIds).includes(id))
      .map(id => notesById.get(id));
    update(change);
    if (dropped.length > 0) {
      showToast(t('create.family.dropped', {notes: noteList(dropped)}), {
        title: t('common.undo'),
        onPress: () => update({family: before.family, noteIds: before.noteIds}),
      });
    }
  }

  return (
    <Choice
      subject="family"
      values={FAMILIES}
      chosen={draft.family}
      onChoose={choose}
    />
  );
}

const styles = StyleSheet.create({
  step: {gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.md},
  options: {gap: space.sm},
});
