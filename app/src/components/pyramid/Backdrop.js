import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import Svg, {Circle, Defs} from 'react-native-svg';
import {gradient, usePaintNames} from './paint';
import {GROUND_SHADOW, glowOf} from './palette';

const FALL_OFF = [
  [0, 1],
  [0.35, 0.82],
  [0.6, 0.42],
  [0.82, 0.11],
  [1, 0],
];

/** An ellipse that fades to nothing: the phones have no dependable blur. */
export function Haze({x, y, rx, ry, color, opacity}) {
  const {idOf, paint} = usePaintNames();
  const stops = FALL_OFF.map(([at, share]) => [at, color, opacity * share]);
  return (
    <>
      <Defs>{gradient(idOf('haze'), {cx: 0, cy: 0, r: rx}, stops)}</Defs>
      <Circle
        r={rx}
        fill={paint('haze')}
        transform={`translate(${x} ${y}) scale(1 ${ry / rx})`}
      />
    </>
  );
}

export function GroundShadow({fit: {x, y, scale}}) {
  return (
    <Haze
      x={x}
      y={y + 0.055 * scale}
      rx={0.64 * scale}
      ry={0.175 * scale}
      color={GROUND_SHADOW}
      opacity={0.5}
    />
  );
}

/** The glow and the shadow, in an Svg of their own so that a turn never repaints them. */
export const Backdrop = memo(function Backdrop({
  width,
  height,
  fit,
  character,
}) {
  const y = fit.y - 0.42 * fit.scale;
  const place = {width, height, style: StyleSheet.absoluteFill};
  return (
    <>
      <Animated.View key={character} entering={FadeIn} style={place.style}>
        <Svg {...place}>
          <Haze
            x={fit.x}
            y={y}
            rx={Math.min(fit.x, width - fit.x)}
            ry={Math.min(y, height - y, 0.8 * fit.scale)}
            color={glowOf(character)}
            opacity={character ? 0.8 : 1}
          />
        </Svg>
      </Animated.View>
      <Svg {...place}>
        <GroundShadow fit={fit} />
      </Svg>
    </>
  );
});
