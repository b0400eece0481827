import {View} from 'react-native';
import {RowsSkeleton, Skeleton} from '../../components/skeletons/Skeleton';
import {usePhotoHeight} from './overview/PhotoCarousel';

export function ProductSkeleton() {
  return (
    <View>
      <Skeleton height={usePhotoHeight()} />
      <RowsSkeleton />
    </View>
  );
}
