import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useLocale} from '../../i18n/useLocale';
import {stageFor} from './stage';

/** `labels` is false, 'plain', or 'inviting' to label the empty tiers too. */
export function useStage({layers, bands, width, height, footHeight, labels}) {
  const {t, nameOf, isRtl} = useLocale();
  const {fontScale} = useWindowDimensions();
  const stage = useMemo(() => {
    const words = labels && {
      name: nameOf,
      more: count => t('pyramid.more', {count}),
      invitation: layer => labels === 'inviting' && t(`pyramid.add.${layer}`),
    };
    const box = {width, height, footHeight, fontScale, isRtl};
    return stageFor(box, {layers, bands, words});
  }, [
    layers,
    bands,
    width,
    height,
    footHeight,
    labels,
    fontScale,
    isRtl,
    nameOf,
    t,
  ]);

  // Notes come and go far more often than the pyramid changes size.
  const {x, y, scale, labelsX} = stage.fit;
  const fit = useMemo(() => ({x, y, scale, labelsX}), [x, y, scale, labelsX]);
  return {...stage, fit};
}
