import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {GroundShadow} from './Backdrop';
import {bandsOf, contentsOf} from './bands';
import {REST_POSE} from './geometry/camera';
import {frameOf} from './geometry/frame';
import {Glass} from './Glass';
import {fitInto} from './stage';

/** One frame in a square, as decoration beside words that name the scent. */
export const StillPyramid = memo(function StillPyramid({layers, size, family}) {
  const fit = fitInto(size, size);
  const bands = bandsOf(layers);
  const {paths, opacities} = frameOf(REST_POSE, fit, contentsOf(bands));
  const shape = (name, fill) =>
    paths[name] ? (
      <Path
        key={name}
        d={paths[name]}
        opacity={opacities[name]}
        {...(fill ? {fill} : null)}
      />
    ) : null;
  return (
    <View aria-hidden testID="still-pyramid">
      <Svg width={size} height={size}>
        <GroundShadow fit={fit} width={size} height={size} />
        <Glass fit={fit} bands={bands} family={family} shape={shape} />
      </Svg>
    </View>
  );
});
