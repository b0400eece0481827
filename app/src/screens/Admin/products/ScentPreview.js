import {productLayers} from '@fragrance-shop/rules';
import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Pyramid} from '../../../components/pyramid/Pyramid';
import {Text} from '../../../components/Text';
import {useScentSentences} from '../../../i18n/scentSentences';
import {useLocale} from '../../../i18n/useLocale';
import {useCatalogue} from '../../../queries/catalogue';
import {colors, space} from '../../../theme';

/** The sentence and the pyramid that the product page will make from the notes chosen so far. */
export function ScentPreview({form}) {
  const {t} = useLocale();
  const {summary} = useScentSentences();
  const {notesById} = useCatalogue();
  const [topNotes, heartNotes, baseNotes] = useWatch({
    control: form.control,
    name: ['topNotes', 'heartNotes', 'baseNotes'],
  });
  const layers = useMemo(
    () => productLayers({topNotes, heartNotes, baseNotes}, notesById),
    [topNotes, heartNotes, baseNotes, notesById],
  );
  return (
    <View style={styles.band}>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="title" color="teal" center>
          {t('admin.products.preview')}
        </Text>
        <Text color="prose" center>
          {summary(layers) || t('admin.products.previewEmpty')}
        </Text>
      </View>
      <Pyramid layers={layers} />
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    marginHorizontal: -space.gutter,
    paddingVertical: space.gutter,
    backgroundColor: colors.band,
  },
  words: {gap: space.xs, paddingHorizontal: space.gutter},
});
