import {useCallback, useEffect, useRef} from 'react';
import {FlatList, Keyboard, StyleSheet, View} from 'react-native';
import {radii, space} from '../theme';
import {Skeleton} from './skeletons/Skeleton';
import {useAppWidth} from './useAppWidth';

const useCardWidth = () =>
  Math.floor((useAppWidth() - 2 * space.gutter - space.md) / 2);

// Keyed by place, a new search redraws the cards on screen instead of remounting them.
const placeKey = (_, place) => String(place);

/**
 * Two columns of cards, of which only those near the screen exist. `renderCard(product, width)`
 * should be stable and return a memoised card. It goes back to the top when `viewKey` changes.
 */
export function ProductGrid({
  products,
  renderCard,
  viewKey,
  header,
  empty,
  footer,
  bottomInset = 0,
  ...list
}) {
  const width = useCardWidth();
  const grid = useRef(null);
  const shownKey = useRef(viewKey);
  useEffect(() => {
    if (shownKey.current !== viewKey) {
      shownKey.current = viewKey;
      grid.current.scrollToOffset({offset: 0, animated: false});
    }
  }, [viewKey]);
  const renderItem = useCallback(
    ({item}) => renderCard(item, width),
    [renderCard, width],
  );
  return (
    <FlatList
      ref={grid}
      data={products}
      numColumns={2}
      keyExtractor={placeKey}
      renderItem={renderItem}
      strictMode
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      columnWrapperStyle={styles.row}
      contentContainerStyle={[styles.content, {paddingBottom: bottomInset}]}
      {...list}
    />
  );
}

export function CardsSkeleton({rows = 2}) {
  const width = useCardWidth();
  const card = (
    <View style={[styles.card, {width}]}>
      <Skeleton height={width} style={styles.photo} />
      <Skeleton width="70%" />
      <Skeleton width="90%" />
      <Skeleton width="50%" />
    </View>
  );
  return Array.from({length: rows}, (_, row) => (
    <View key={row} style={styles.row}>
      {card}
      {card}
    </View>
  ));
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xl,
  },
  card: {gap: space.sm},
  photo: {borderRadius: radii.control},
});
