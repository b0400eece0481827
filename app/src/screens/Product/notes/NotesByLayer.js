import {LAYERS, layerSpans} from '@fragrance-shop/rules';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipRow} from '../../../components/Chip';
import {NoteMark} from '../../../components/notes/NoteMark';
import {Span, Text} from '../../../components/Text';
import {useLocale} from '../../../i18n/useLocale';
import {PageSection} from '../PageSection';

const MOST_UNFOLDED = 9;
const SHOWN_WHEN_FOLDED = 7;

function whenSmelled(layer, hours, t) {
  const {to} = layerSpans(hours)[layer];
  if (layer === 'base') {
    return t('product.when.end');
  }
  if (layer === 'top') {
    return t('product.when.firstMinutes', {minutes: to * 60});
  }
  return to < 2 && !Number.isInteger(to)
    ? t('product.when.upToMinutes', {minutes: to * 60})
    : t('product.when.upToHours', {count: Math.round(to)});
}

function Layer({layer, notes, hours, onNotePress}) {
  const {t, nameOf} = useLocale();
  const [isUnfolded, setUnfolded] = useState(false);
  const isFolded = notes.length > MOST_UNFOLDED && !isUnfolded;
  return (
    <View style={styles.layer}>
      <Text role="heading" aria-level={3} color="muted">
        <Span weight="bold" color="ink">
          {t(`common.layer.${layer}`)}
        </Span>
        {whenSmelled(layer, hours, t)}
      </Text>
      <ChipRow>
        {(isFolded ? notes.slice(0, SHOWN_WHEN_FOLDED) : notes).map(note => (
          <Chip
            key={note.id}
            title={nameOf(note)}
            leading={<NoteMark note={note} size={26} />}
            onPress={() => onNotePress(note)}
          />
        ))}
        {isFolded ? (
          <Chip
            title={t('pyramid.more', {count: notes.length - SHOWN_WHEN_FOLDED})}
            trailingIcon="chevron-down"
            onPress={() => setUnfolded(true)}
          />
        ) : null}
      </ChipRow>
    </View>
  );
}

export const NotesByLayer = memo(function NotesByLayer({layers, ...shared}) {
  const {t} = useLocale();
  return (
    <PageSection title={t('product.notes')}>
      {LAYERS.map(layer => (
        <Layer key={layer} layer={layer} notes={layers[layer]} {...shared} />
      ))}
    </PageSection>
  );
});

const styles = StyleSheet.create({layer: {gap: 6}});
