import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {colors, radii, space} from '../theme';
import {LinkButton} from './Button';
import {Text} from './Text';

const ABOVE_ACTION_BAR = 84;
const READING_MS = 3500;
const ACTING_MS = 6000;

/** `action` is an optional `{title, onPress}`. */
export function showToast(message, action) {
  Toast.show({
    type: 'plain',
    text1: message,
    props: {action},
    visibilityTime: action ? ACTING_MS : READING_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function PlainToast({text1, isVisible, hide, props: {action}}) {
  // The library avoids only iOS's keyboard, and edge to edge Android's covers the window too.
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  return isVisible ? (
    <View style={[styles.toast, {marginBottom: keyboardHeight}]}>
      <Text role="status" color="onDark" style={styles.message}>
        {text1}
      </Text>
      {action ? (
        <LinkButton
          title={action.title}
          color="action"
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      ) : null}
    </View>
  ) : null;
}

// The library draws its "success" type until the first toast is shown.
const config = {plain: toast => <PlainToast {...toast} />, success: () => null};

export function ToastHost() {
  const {bottom} = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={bottom + ABOVE_ACTION_BAR}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.gutter,
    paddingHorizontal: space.gutter,
    borderRadius: radii.control,
    backgroundColor: colors.ink,
  },
  message: {flex: 1, paddingVertical: space.md},
  action: {alignSelf: 'center'},
});
