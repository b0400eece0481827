import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space} from '../theme';

/** Room for the home bar; on a tab screen the tab bar has already made it. */
export function useBottomInset() {
  const {bottom} = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The fixed white bar that holds a screen's main action. It rides above the keyboard. */
export function ActionBar({children, onLayout}) {
  const inset = useBottomInset();
  return (
    <KeyboardStickyView offset={{opened: inset}}>
      <View
        onLayout={onLayout}
        style={[styles.bar, {paddingBottom: space.md + inset}]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** A scrolling page that keeps the focused field clear of the keyboard and of `footer`. */
export function Screen({footer, contentStyle, children, ...props}) {
  const inset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + 2 * space.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {paddingBottom: space.xl + (footer ? 0 : inset)},
          contentStyle,
        ]}
        {...props}>
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <ActionBar
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ActionBar>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, gap: space.lg, padding: space.gutter},
  bar: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
});
