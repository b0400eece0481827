import {LAYERS} from '@fragrance-shop/rules';
import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useLocale} from '../../i18n/useLocale';
import {useAppWidth} from '../useAppWidth';
import {Backdrop} from './Backdrop';
import {bandsOf, contentsOf} from './bands';
import {describeLayers} from './describe';
import {Drawing} from './Drawing';
import {hitAt} from './hitTest';
import {Labels} from './Labels';
import {usePour} from './usePour';
import {useStage} from './useStage';
import {useTurn} from './useTurn';

const HEIGHT_PER_WIDTH = 0.72;
const TALLEST = 300;

/**
 * A scent as a glass pyramid that turns under the finger; docs/pyramid.md lists
 * the props. It fills its parent's width.
 */
export const Pyramid = memo(function Pyramid({
  layers,
  height,
  unlabelled,
  paused,
  presence,
  onNotePress,
  character,
  family,
  activeLayer,
  onLayerPress,
  isFinished,
  foot,
  footHeight = 0,
}) {
  const locale = useLocale();
  const appWidth = useAppWidth();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || appWidth;
  const bands = useMemo(() => bandsOf(layers), [layers]);
  const stage = useStage({
    layers,
    bands,
    width,
    height:
      height ?? Math.min(TALLEST, Math.round(appWidth * HEIGHT_PER_WIDTH)),
    footHeight,
    labels: !unlabelled && (onLayerPress ? 'inviting' : 'plain'),
  });
  const {drawn, contents} = usePour(bands, stage.rows, activeLayer);

  function onTap({x, y}, poseThen) {
    const hit = hitAt(
      {x: x - stage.canvasX, y},
      poseThen,
      stage,
      contentsOf(bands),
    );
    const band = bands.find(({key}) => key === hit?.key);
    if (hit) {
      onLayerPress?.(LAYERS[hit.tier]);
    }
    if (band) {
      onNotePress?.(band.note);
    }
  }
  const {pose, gesture} = useTurn({paused, isFinished, onTap});
  const canvas = {width: stage.canvasWidth, height: stage.height};

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={describeLayers(layers, locale)}
        testID="pyramid"
        collapsable={false}
        onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
        style={styles.stage}>
        <Backdrop
          width={width}
          height={stage.height}
          canvasFit={stage.fit}
          canvasX={stage.canvasX}
          character={character}
        />
        <View style={styles.untouched}>
          <Drawing
            {...canvas}
            {...{family, pose, contents, presence}}
            fit={stage.fit}
            bands={drawn}
            hasStreams={Boolean(onLayerPress)}
          />
          <View style={[styles.foot, {top: stage.footY}]}>{foot}</View>
        </View>
        <Labels rows={stage.rows} contents={contents} presence={presence} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  stage: {flexDirection: 'row', alignSelf: 'stretch', overflow: 'hidden'},
  untouched: {pointerEvents: 'none'},
  foot: {position: 'absolute', start: 0, end: 0},
});
