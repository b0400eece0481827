import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {UnfoldingPyramid} from '../../../components/pyramid/UnfoldingPyramid';
import {Text} from '../../../components/Text';
import {useLocale} from '../../../i18n/useLocale';
import {colors, space} from '../../../theme';

export const Unfolding = memo(function Unfolding(pyramid) {
  const {t} = useLocale();
  return (
    <View style={styles.band}>
      <Text role="heading" aria-level={2} variant="display" color="teal" center>
        {t('product.unfolds')}
      </Text>
      <UnfoldingPyramid {...pyramid} />
    </View>
  );
});

const styles = StyleSheet.create({
  band: {
    gap: space.xs,
    paddingVertical: space.gutter,
    backgroundColor: colors.band,
  },
});
