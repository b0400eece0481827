import {memo} from 'react';
import {useAnimatedProps, useDerivedValue} from 'react-native-reanimated';
import Svg, {G} from 'react-native-svg';
import {colors} from '../../theme';
import {AnimatedPath} from './AnimatedPath';
import {frameOf} from './geometry/frame';
import {mix} from './geometry/polygons';
import {streamPath} from './geometry/pour';
import {Glass} from './Glass';

const FADED_BAND = 0.14;

const Shape = memo(function Shape({frame, name, fill}) {
  const animatedProps = useAnimatedProps(() => ({
    d: frame.value.paths[name] ?? '',
    opacity: frame.value.opacities[name] ?? 1,
  }));
  const paint = fill ? {fill, testID: `band-${name}`} : null;
  return <AnimatedPath animatedProps={animatedProps} {...paint} />;
});

const Stream = memo(function Stream({contents, name, color, fit}) {
  const animatedProps = useAnimatedProps(() => ({
    d: streamPath(contents.value, name, fit),
  }));
  return <AnimatedPath animatedProps={animatedProps} fill={color} />;
});

/** The moving part of the pyramid. React draws it once; frames never pass through React. */
export const Drawing = memo(function Drawing({
  width,
  height,
  fit,
  bands,
  family,
  pose,
  contents,
  presence,
  hasStreams,
}) {
  const frame = useDerivedValue(() => {
    const next = frameOf(pose.value, fit, contents.value);
    Object.entries(presence ? presence.value : {}).forEach(([key, share]) => {
      next.opacities[key] = mix(FADED_BAND, 1, share);
    });
    return next;
  });
  const shape = (name, fill) => (
    <Shape key={name} frame={frame} name={name} fill={fill} />
  );

  return (
    <Svg width={width} height={height}>
      <G fill="none" stroke={colors.teal} strokeOpacity={0.45}>
        {shape('leaders')}
      </G>
      <Glass fit={fit} bands={bands} family={family} shape={shape} />
      <G
        fill="none"
        stroke={colors.teal}
        strokeWidth={2}
        strokeLinejoin="round">
        {shape('active')}
      </G>
      {hasStreams
        ? bands.map(({key, color}) => (
            <Stream key={key} name={key} {...{contents, color, fit}} />
          ))
        : null}
    </Svg>
  );
});
