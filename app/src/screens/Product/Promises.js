import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useSupport} from '../../features/support/useSupport';
import {useLocale} from '../../i18n/useLocale';
import {colors, radii, space} from '../../theme';

// Enough for the longest word, so that large text wraps the strip instead.
const PLEDGE_WIDTH = 84;

function Pledge({icon, text, onPress}) {
  const Frame = onPress ? Touchable : View;
  const flexBasis = PLEDGE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Frame
      style={[styles.pledge, {flexBasis}]}
      {...(onPress && {label: text, onPress})}>
      <Icon name={icon} size={28} color="teal" />
      <Text
        variant="caption"
        weight="medium"
        color={onPress ? 'teal' : 'prose'}
        center>
        {text}
      </Text>
    </Frame>
  );
}

export const Promises = memo(function Promises({product}) {
  const {t, nameOf} = useLocale();
  const openSupport = useSupport();
  return (
    <View style={styles.strip}>
      <Pledge icon="cash" text={t('product.promise.cash')} />
      <Pledge icon="truck-outline" text={t('product.promise.delivery')} />
      <Pledge
        icon="whatsapp"
        text={t('product.promise.support')}
        onPress={() =>
          openSupport(t('product.question', {name: nameOf(product)}))
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginHorizontal: space.gutter,
    marginTop: space.xl,
    paddingHorizontal: space.sm,
    paddingVertical: space.gutter,
    borderRadius: radii.control,
    backgroundColor: colors.band,
  },
  pledge: {flexGrow: 1, alignItems: 'center', gap: space.xs},
});
