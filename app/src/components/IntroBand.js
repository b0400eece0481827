import {StyleSheet, View} from 'react-native';
import {colors, space} from '../theme';
import {Text} from './Text';

/** The aqua band that opens a `Screen`, out to its edges. */
export function IntroBand({title, children}) {
  return (
    <View style={styles.band}>
      <Text role="heading" aria-level={2} variant="display" ownWords>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    gap: space.sm,
    marginTop: -space.gutter,
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
    backgroundColor: colors.band,
  },
});
