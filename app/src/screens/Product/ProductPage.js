import {productLayers} from '@fragrance-shop/rules';
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useCatalogue} from '../../queries/catalogue';
import {space} from '../../theme';
import {BuyBar} from './BuyBar';
import {Description} from './Description';
import {NoteSheet} from './notes/NoteSheet';
import {NotesByLayer} from './notes/NotesByLayer';
import {Unfolding} from './notes/Unfolding';
import {Overview} from './overview/Overview';
import {PhotoCarousel, usePhotoHeight} from './overview/PhotoCarousel';
import {Promises} from './Promises';
import {Reviews} from './reviews/Reviews';
import {ReviewsSheet} from './reviews/ReviewsSheet';
import {SimilarScents} from './SimilarScents';
import {useScrolledTitle} from './useScrolledTitle';

const FIRST_SCREEN = ['photos', 'overview'];
const ALL_SECTIONS = [
  ...FIRST_SCREEN,
  'unfolding',
  'notes',
  'description',
  'similar',
  'reviews',
  'promises',
];
const ANY_PART_VISIBLE = {itemVisiblePercentThreshold: 1};

/** The middle size until one is chosen, and again if staff remove the chosen one. */
function useChosenSize({sizes}) {
  const [chosenMl, chooseMl] = useState(null);
  const size =
    sizes.find(({ml}) => ml === chosenMl) ??
    sizes[Math.floor((sizes.length - 1) / 2)];
  return [size, chooseMl];
}

export function ProductPage({product}) {
  const {notesById} = useCatalogue();
  const layers = useMemo(
    () => productLayers(product, notesById),
    [product, notesById],
  );
  const [size, chooseMl] = useChosenSize(product);
  const [openNote, setOpenNote] = useState(null);
  const [areReviewsOpen, setReviewsOpen] = useState(false);
  const openReviews = useCallback(() => setReviewsOpen(true), []);
  const onScroll = useScrolledTitle(product, usePhotoHeight());

  const isFocused = useIsFocused();
  const [isPyramidInView, setPyramidInView] = useState(true);
  const onViewableItemsChanged = useCallback(
    ({viewableItems}) =>
      setPyramidInView(viewableItems.some(({item}) => item === 'unfolding')),
    [],
  );

  // The first screen is drawn at once; the rest follows without blocking a tap.
  const sectionNames = useDeferredValue(ALL_SECTIONS, FIRST_SCREEN);
  const sections = {
    photos: <PhotoCarousel product={product} />,
    overview: (
      <Overview
        product={product}
        layers={layers}
        size={size}
        onChooseMl={chooseMl}
        onOpenReviews={openReviews}
      />
    ),
    unfolding: (
      <Unfolding
        layers={layers}
        hours={product.longevityHours}
        paused={!isFocused || !isPyramidInView}
        onNotePress={setOpenNote}
      />
    ),
    notes: (
      <NotesByLayer
        layers={layers}
        hours={product.longevityHours}
        onNotePress={setOpenNote}
      />
    ),
    description: <Description product={product} />,
    similar: <SimilarScents productId={product.id} layers={layers} />,
    reviews: <Reviews productId={product.id} onOpenAll={openReviews} />,
    promises: <Promises product={product} />,
  };

  return (
    <View style={styles.page}>
      <FlatList
        data={sectionNames}
        keyExtractor={name => name}
        renderItem={({item}) => sections[item]}
        onScroll={onScroll}
        scrollEventThrottle={50}
        viewabilityConfig={ANY_PART_VISIBLE}
        onViewableItemsChanged={onViewableItemsChanged}
        contentContainerStyle={styles.content}
      />
      <BuyBar product={product} size={size} />
      {openNote ? (
        <NoteSheet note={openNote} onClose={() => setOpenNote(null)} />
      ) : null}
      {areReviewsOpen ? (
        <ReviewsSheet
          productId={product.id}
          onClose={() => setReviewsOpen(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  content: {paddingBottom: space.xl},
});
