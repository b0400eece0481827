import {useIsFocused} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {UnfoldingPyramid} from '../../components/pyramid/UnfoldingPyramid';
import {Text} from '../../components/Text';
import {useLocale} from '../../i18n/useLocale';
import {colors, space} from '../../theme';

export const Unfolding = memo(function Unfolding({
  product,
  layers,
  isOnScreen,
  onNote,
}) {
  const {t} = useLocale();
  const isFocused = useIsFocused();
  return (
    <View style={styles.band}>
      <Text role="heading" aria-level={2} variant="display" color="teal" center>
        {t('product.unfolds')}
      </Text>
      <UnfoldingPyramid
        layers={layers}
        hours={product.longevityHours}
        paused={!isOnScreen || !isFocused}
        onNotePress={onNote}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  band: {
    paddingTop: space.lg,
    paddingBottom: space.md,
    backgroundColor: colors.band,
  },
});
