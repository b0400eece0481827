import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useSupport} from '../../features/support/useSupport';
import {useLocale} from '../../i18n/useLocale';
import {colors, space} from '../../theme';

function Pledge({icon, text, onPress}) {
  const content = (
    <>
      <Icon name={icon} size={32} color="teal" />
      <Text variant="small" color={onPress ? 'teal' : 'prose'} center>
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable label={text} onPress={onPress} style={styles.pledge}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.pledge}>{content}</View>
  );
}

export const Promises = memo(function Promises({product}) {
  const {t, nameOf} = useLocale();
  const openSupport = useSupport();
  return (
    <View style={styles.band}>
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
  band: {
    flexDirection: 'row',
    gap: space.sm,
    marginTop: space.xl,
    paddingHorizontal: space.sm,
    paddingVertical: space.lg,
    backgroundColor: colors.band,
  },
  pledge: {flex: 1, alignItems: 'center', gap: space.xs},
});
