import {LAYERS, layerSpans} from '@fragrance-shop/rules';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipRow} from '../../../components/Chip';
import {NoteMark} from '../../../components/notes/NoteMark';
import {Span, Text} from '../../../components/Text';
import {useLocale} from '../../../i18n/useLocale';
import {space} from '../../../theme';
import {PageSection} from '../PageSection';

const SHOWN_AT_FIRST = 8;

function whenSmelled(layer, hours, t) {
  const endsAt = layerSpans(hours)[layer].to;
  if (layer === 'base') {
    return t('product.when.base');
  }
  return endsAt < 1
    ? t(`product.when.${layer}Minutes`, {count: Math.round(endsAt * 60)})
    : t('product.when.heartHours', {count: Math.round(endsAt)});
}

function Layer({layer, notes, hours, onNote}) {
  const {t, nameOf} = useLocale();
  // A "more" chip in place of one or two notes would save no room.
  const [showsAll, setShowsAll] = useState(notes.length <= SHOWN_AT_FIRST + 2);
  const shown = showsAll ? notes : notes.slice(0, SHOWN_AT_FIRST);
  return (
    <View style={styles.layer}>
      <Text role="heading" aria-level={3} color="muted">
        <Span weight="bold" color="ink">
          {t(`common.layer.${layer}`)}
        </Span>
        {` · ${whenSmelled(layer, hours, t)}`}
      </Text>
      <ChipRow>
        {shown.map(note => (
          <Chip
            key={note.id}
            title={nameOf(note)}
            leading={<NoteMark note={note} size={26} />}
            onPress={() => onNote(note)}
          />
        ))}
        {shown.length < notes.length ? (
          <Chip
            title={t('product.moreNotes', {count: notes.length - shown.length})}
            trailingIcon="chevron-down"
            onPress={() => setShowsAll(true)}
          />
        ) : null}
      </ChipRow>
    </View>
  );
}

export const Notes = memo(function Notes({product, layers, onNote}) {
  const {t} = useLocale();
  return (
    <PageSection
      title={t('product.notes')}
      action={
        <Text variant="small" color="muted" style={styles.hint}>
          {t('product.notesHint')}
        </Text>
      }>
      {LAYERS.map(layer => (
        <Layer
          key={layer}
          layer={layer}
          notes={layers[layer]}
          hours={product.longevityHours}
          onNote={onNote}
        />
      ))}
    </PageSection>
  );
});

const styles = StyleSheet.create({
  layer: {gap: space.sm},
  hint: {maxWidth: '60%'},
});
