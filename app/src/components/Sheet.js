import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {
  Keyboard,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../i18n/useLocale';
import {colors, radii, space} from '../theme';
import {IconButton} from './Button';
import {Directed} from './Directed';
import {Text} from './Text';

const TALLEST_SHARE = 0.75;

const Handle = () => <View style={styles.handle} />;
const Background = ({style}) => <View style={[style, styles.background]} />;

/** It sits in a Modal, which handles Android's back button and holds a screen reader's focus. */
export function Sheet({
  visible,
  onClose,
  title,
  subtitle,
  leading,
  footer,
  children,
}) {
  const {t} = useLocale();
  const {height} = useWindowDimensions();
  const clearOfHomeBar = {
    paddingBottom: space.gutter + useSafeAreaInsets().bottom,
  };
  if (!visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // While a field holds the keyboard, the sheet's ScrollView would swallow the first tap.
      onShow={Keyboard.dismiss}
      onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          aria-hidden
          focusable={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
        <Directed>
          <View style={styles.fill}>
            <BottomSheet
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              enablePanDownToClose
              maxDynamicContentSize={height * TALLEST_SHARE}
              animationConfigs={{duration: 250}}
              handleComponent={Handle}
              backgroundComponent={Background}
              onClose={onClose}>
              <BottomSheetScrollView>
                <View style={[styles.content, !footer && clearOfHomeBar]}>
                  <View style={styles.head}>
                    {leading}
                    <View style={styles.fill}>
                      <Text role="heading" aria-level={2} variant="title">
                        {title}
                      </Text>
                      {subtitle ? (
                        <Text variant="small" color="muted">
                          {subtitle}
                        </Text>
                      ) : null}
                    </View>
                    <IconButton
                      icon="close"
                      label={t('common.close')}
                      onPress={onClose}
                      style={styles.close}
                    />
                  </View>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
          {footer ? (
            <View style={[styles.footer, clearOfHomeBar]}>{footer}</View>
          ) : null}
        </Directed>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, pointerEvents: 'box-none'},
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: colors.backdrop},
  background: {
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
  },
  head: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  close: {marginEnd: -10},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
});
