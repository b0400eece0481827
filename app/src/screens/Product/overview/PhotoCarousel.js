import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {directionProps} from '../../../components/Directed';
import {Photo} from '../../../components/Photo';
import {Touchable} from '../../../components/Touchable';
import {useAppWidth} from '../../../components/useAppWidth';
import {useLocale} from '../../../i18n/useLocale';
import {colors, radii, space} from '../../../theme';

/** Short of square, so that the scent's facts and its sizes fit on the first screen. */
export function usePhotoHeight() {
  const width = useAppWidth();
  const {height} = useWindowDimensions();
  return Math.round(
    Math.max(width * 0.72, Math.min(width * 0.82, height * 0.375)),
  );
}

// One control for all the dots: each alone would be too small for a thumb.
function Dots({count, current, onNext}) {
  const {t} = useLocale();
  return (
    <Touchable
      label={t('product.nextPhoto', {position: current + 1, total: count})}
      onPress={onNext}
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

export function PhotoCarousel({product}) {
  const {t, nameOf, isRtl} = useLocale();
  const width = useAppWidth();
  const height = usePhotoHeight();
  const pager = useRef(null);
  const [page, setPage] = useState(0);
  const keys = product.photoKeys.length > 0 ? product.photoKeys : [undefined];
  // Each platform counts a right-to-left scroll offset differently, so the pager is flipped instead.
  const flip = isRtl && styles.flipped;

  return (
    <View>
      <View {...directionProps('ltr', flip)}>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({nativeEvent}) =>
            setPage(Math.round(nativeEvent.contentOffset.x / width))
          }>
          {keys.map((key, index) => (
            <Photo
              key={key ?? index}
              // Photos further on are not fetched until the shopper swipes towards them.
              photoKey={index <= page + 1 ? key : undefined}
              size="large"
              underSize={index === 0 ? 'small' : undefined}
              label={
                key
                  ? t('product.photoOf', {name: nameOf(product)})
                  : t('common.noPhoto')
              }
              style={[{width, height}, flip]}
            />
          ))}
        </ScrollView>
      </View>
      {keys.length > 1 ? (
        <Dots
          count={keys.length}
          current={page}
          onNext={() =>
            pager.current.scrollTo({x: ((page + 1) % keys.length) * width})
          }
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  flipped: {transform: [{scaleX: -1}]},
  dots: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  dot: {
    width: 8,
    height: 8,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
  currentDot: {width: 25},
});
