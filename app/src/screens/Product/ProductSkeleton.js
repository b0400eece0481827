import {StyleSheet, View} from 'react-native';
import {Skeleton} from '../../components/skeletons/Skeleton';
import {space} from '../../theme';
import {usePhotoHeight} from './overview/PhotoCarousel';

export function ProductSkeleton() {
  return (
    <View>
      <Skeleton height={usePhotoHeight()} />
      <View style={styles.words}>
        <Skeleton width="40%" height={12} />
        <Skeleton width="60%" height={24} />
        <Skeleton />
        <Skeleton width="80%" />
        <Skeleton height={80} />
        <Skeleton height={56} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: {gap: space.md, padding: space.gutter},
});
