import {pointsEarned} from '@fragrance-shop/rules';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {LinkButton} from '../../../components/Button';
import {SizeTiles} from '../../../components/SizeTiles';
import {Text} from '../../../components/Text';
import {useLocale} from '../../../i18n/useLocale';
import {space} from '../../../theme';

export function Sizes({product, size, onChooseMl}) {
  const {t, money} = useLocale();
  const navigation = useNavigation();
  const perMlEGP = Math.round((size.priceEGP / size.ml) * 10) / 10;
  return (
    <View>
      <SizeTiles
        sizes={product.sizes}
        selectedMl={size.ml}
        onSelect={onChooseMl}
      />
      <Text variant="small" color="muted" style={styles.value}>
        {t('product.value', {
          price: money(perMlEGP),
          count: pointsEarned(size.priceEGP),
        })}
      </Text>
      {product.isSample ? (
        <LinkButton
          icon="test-tube"
          title={t('product.trySample')}
          onPress={() => navigation.navigate('DiscoveryBox', {add: product.id})}
          style={styles.sample}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  value: {marginTop: space.sm},
  sample: {marginBottom: -space.md},
});
