import {useMemo} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/Button';
import {Directed} from '../../components/Directed';
import {Text} from '../../components/Text';
import {ProductPicker} from '../../features/catalogue/ProductPicker';
import {useLocale} from '../../i18n/useLocale';
import {sizes, space} from '../../theme';

/** A whole page rather than a sheet, to leave room for results above the keyboard. */
export function PickerModal({title, catalogue, chosenId, onPick, onClose}) {
  const {t} = useLocale();
  const {top, bottom} = useSafeAreaInsets();
  const chosenIds = useMemo(() => [chosenId], [chosenId]);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={title}
      onRequestClose={onClose}>
      <Directed>
        <View style={[styles.head, {marginTop: top}]}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <ProductPicker
          role="radio"
          bottomInset={bottom}
          {...{catalogue, chosenIds, onPick}}
        />
      </Directed>
    </Modal>
  );
}

const styles = StyleSheet.create({
  head: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.gutter,
    paddingEnd: 6,
  },
  title: {flex: 1},
});
