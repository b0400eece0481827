import {LIMITS} from '@fragrance-shop/rules';
import {StyleSheet, View} from 'react-native';
import {LinkButton} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {Spinner} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {WearSlider} from '../../components/pyramid/WearSlider';
import {Card} from '../../components/Section';
import {SizeTiles} from '../../components/SizeTiles';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogueRead} from '../../queries/catalogue';
import {colors, space} from '../../theme';
import {ClosestProduct} from './ClosestProduct';
import {Estimate} from './Estimate';

function Sizes({sizes, size, onSelect}) {
  const {t} = useLocale();
  const read = useCatalogueRead();
  if (size) {
    return <SizeTiles sizes={sizes} selectedMl={size.ml} onSelect={onSelect} />;
  }
  return read.isFetching ? (
    <Spinner />
  ) : (
    <Notice icon="cloud-off-outline" text={t('create.name.noPrices')}>
      <LinkButton title={t('common.retry')} onPress={read.retry} />
    </Notice>
  );
}

export function NameStep({draft, update, layers, presence, ordering}) {
  const {t, errorText} = useLocale();
  const {sizes, size, nameRef, nameProblem} = ordering;
  return (
    <>
      <View style={styles.wear}>
        <WearSlider layers={layers} presence={presence} />
      </View>
      <View style={styles.form}>
        <TextField
          ref={nameRef}
          label={t('create.name.label')}
          placeholder={t('create.name.example')}
          value={draft.name}
          onChangeText={name => update({name})}
          countTo={LIMITS.scentNameLength.max}
          error={nameProblem ? errorText({code: nameProblem}) : undefined}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <Sizes {...{sizes, size}} onSelect={sizeMl => update({sizeMl})} />
        <Card tinted style={styles.estimate}>
          <Estimate layers={layers} variant="label" />
          <Text variant="caption" color="muted">
            {t('create.estimate.caveat')}
          </Text>
        </Card>
        <ClosestProduct layers={layers} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  wear: {paddingBottom: space.sm, backgroundColor: colors.band},
  form: {gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.md},
  estimate: {gap: space.xs},
});
