import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {choiceStyles} from '../../components/choiceStyles';
import {Row} from '../../components/Row';
import {useLocale} from '../../i18n/useLocale';
import {selectSettings} from '../../queries/catalogue';
import {colors, space} from '../../theme';

export const SampleOffer = memo(function SampleOffer({product}) {
  const {t, money} = useLocale();
  const navigation = useNavigation();
  const priceEGP = useSelector(selectSettings)?.samplePriceEGP;
  return product.active && product.isSample ? (
    <Row
      icon="test-tube"
      title={t('product.trySample')}
      subtitle={
        priceEGP
          ? t('product.samplePrice', {price: money(priceEGP)})
          : undefined
      }
      onPress={() => navigation.navigate('DiscoveryBox', {add: product.id})}
      style={[choiceStyles.frame, styles.offer]}
    />
  ) : null;
});

const styles = StyleSheet.create({
  offer: {
    marginHorizontal: space.gutter,
    marginTop: space.gutter,
    paddingHorizontal: space.md,
    borderBottomColor: colors.border,
  },
});
