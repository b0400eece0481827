import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../../theme';

/** A grey block in the shape of what is coming. */
export function Skeleton({width = '100%', height = 14, style}) {
  return <View style={[styles.block, {width, height}, style]} />;
}

export function RowsSkeleton() {
  return (
    <View style={styles.rows}>
      {['60%', '45%', '70%'].map(width => (
        <View key={width} style={styles.row}>
          <Skeleton width={width} height={18} />
          <Skeleton />
          <Skeleton width="80%" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {borderRadius: radii.pill, backgroundColor: colors.skeleton},
  rows: {gap: space.xl, padding: space.gutter},
  row: {gap: space.sm},
});
