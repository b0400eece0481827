import {memo, useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {directionProps} from '../../../components/Directed';
import {Photo} from '../../../components/Photo';
import {Touchable} from '../../../components/Touchable';
import {useAppWidth} from '../../../components/useAppWidth';
import {FavouriteButton} from '../../../features/favourites/FavouriteButton';
import {useLocale} from '../../../i18n/useLocale';
import {colors, radii, space} from '../../../theme';

// The header, the overview and the buy bar, which share the first screen.
const ROOM_FOR_THE_REST = 510;
const LEAST_HEIGHT_PER_WIDTH = 0.75;

export function usePhotoHeight() {
  const width = useAppWidth();
  const {top, bottom} = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - ROOM_FOR_THE_REST;
  return Math.round(
    Math.min(width, Math.max(room, width * LEAST_HEIGHT_PER_WIDTH)),
  );
}

/** One control for all the dots, which are each too small for a thumb. */
function Dots({count, current, onPress}) {
  const {t} = useLocale();
  return (
    <Touchable
      label={t('product.nextPhoto', {number: current + 1, total: count})}
      onPress={onPress}
      style={styles.dots}>
      {Array.from({length: count}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === current && styles.currentDot]}
        />
      ))}
    </Touchable>
  );
}

export const PhotoCarousel = memo(function PhotoCarousel({product}) {
  const {t, nameOf, isRtl} = useLocale();
  const frame = {width: useAppWidth(), height: usePhotoHeight()};
  const scroller = useRef(null);
  const [current, setCurrent] = useState(0);
  const {photoKeys} = product;
  // Each platform counts right-to-left offsets differently, so the strip always
  // runs left to right and Arabic sees it in a mirror.
  const mirror = isRtl && styles.mirrored;

  function showNext() {
    const next = (current + 1) % photoKeys.length;
    scroller.current.scrollTo({x: next * frame.width});
  }

  return (
    <View style={frame}>
      {photoKeys.length === 0 ? (
        <Photo size="large" label={t('common.noPhoto')} style={frame} />
      ) : (
        <View {...directionProps('ltr', mirror)}>
          <ScrollView
            ref={scroller}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={32}
            onScroll={({nativeEvent}) =>
              setCurrent(Math.round(nativeEvent.contentOffset.x / frame.width))
            }>
            {photoKeys.map((photoKey, index) => (
              <Photo
                key={photoKey}
                photoKey={index <= current + 1 ? photoKey : undefined}
                size="large"
                underSize={index === 0 ? 'small' : undefined}
                label={t('product.photo', {
                  name: nameOf(product),
                  number: index + 1,
                })}
                style={[frame, mirror]}
              />
            ))}
          </ScrollView>
        </View>
      )}
      {photoKeys.length > 1 ? (
        <Dots count={photoKeys.length} current={current} onPress={showNext} />
      ) : null}
      <FavouriteButton product={product} style={styles.favourite} />
    </View>
  );
});

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
  favourite: {position: 'absolute', top: space.md, end: space.md},
  dots: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    padding: space.sm,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.hint,
    backgroundColor: colors.page,
  },
  currentDot: {width: 25},
});
