import {productLayers} from '@fragrance-shop/rules';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {FlatList} from 'react-native';
import {useLocale} from '../../i18n/useLocale';
import {useCatalogue} from '../../queries/catalogue';
import {BuyBar} from './BuyBar';
import {Description} from './Description';
import {NoteSheet} from './notes/NoteSheet';
import {Notes} from './notes/Notes';
import {Overview} from './overview/Overview';
import {usePhotoHeight} from './overview/PhotoCarousel';
import {Promises} from './Promises';
import {Reviews} from './reviews/Reviews';
import {SampleOffer} from './SampleOffer';
import {SmellsLike} from './SmellsLike';
import {Unfolding} from './Unfolding';

const SECTIONS = [
  'overview',
  'unfolding',
  'notes',
  'description',
  'sample',
  'smellsLike',
  'reviews',
  'promises',
];
const NAME_BELOW_PHOTO = 56;
const VIEWABILITY = {itemVisiblePercentThreshold: 30};

const middleOf = sizes => sizes[Math.floor((sizes.length - 1) / 2)];

/** Moves the product's name into the header once it has scrolled away. Returns the scroll handler. */
function useNameInHeader(name) {
  const navigation = useNavigation();
  const nameEndsAt = usePhotoHeight() + NAME_BELOW_PHOTO;
  const [isPast, setIsPast] = useState(false);
  useLayoutEffect(
    () => navigation.setOptions({title: name, headerTitle: isPast ? name : ''}),
    [navigation, name, isPast],
  );
  return ({nativeEvent}) => setIsPast(nativeEvent.contentOffset.y > nameEndsAt);
}

export function ProductPage({product}) {
  const {nameOf} = useLocale();
  const {notesById} = useCatalogue();
  const layers = useMemo(
    () => productLayers(product, notesById),
    [product, notesById],
  );
  const list = useRef(null);
  const onScroll = useNameInHeader(nameOf(product));
  const [wantedMl, setWantedMl] = useState(null);
  const [openNote, setOpenNote] = useState(null);
  const [showsPyramid, setShowsPyramid] = useState(false);
  const size =
    product.sizes.find(({ml}) => ml === wantedMl) ?? middleOf(product.sizes);

  const showReviews = useCallback(
    () => list.current.scrollToIndex({index: SECTIONS.indexOf('reviews')}),
    [],
  );
  const onViewableItemsChanged = useCallback(
    ({viewableItems}) =>
      setShowsPyramid(viewableItems.some(({item}) => item === 'unfolding')),
    [],
  );

  // Each section is memoised, so a change of size or a scroll redraws only its own.
  const scent = {product, layers};
  const sections = {
    overview: (
      <Overview
        {...scent}
        size={size}
        onSize={setWantedMl}
        onReviews={showReviews}
      />
    ),
    unfolding: (
      <Unfolding {...scent} isOnScreen={showsPyramid} onNote={setOpenNote} />
    ),
    notes: <Notes {...scent} onNote={setOpenNote} />,
    description: <Description product={product} />,
    sample: <SampleOffer product={product} />,
    smellsLike: <SmellsLike {...scent} />,
    reviews: <Reviews product={product} />,
    promises: <Promises product={product} />,
  };

  return (
    <>
      <FlatList
        ref={list}
        data={SECTIONS}
        keyExtractor={name => name}
        renderItem={({item}) => sections[item]}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={onViewableItemsChanged}
        onScroll={onScroll}
        scrollEventThrottle={50}
        onScrollToIndexFailed={() => list.current.scrollToEnd()}
      />
      <BuyBar product={product} size={size} />
      {openNote ? (
        <NoteSheet note={openNote} onClose={() => setOpenNote(null)} />
      ) : null}
    </>
  );
}
