import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import Svg, {Circle, Defs} from 'react-native-svg';
import {gradient, usePaintNames} from './paint';
import {GROUND_SHADOW, glowOf} from './palette';

// A bell curve, so that no ring shows where it ends.
const FALL_OFF = [0, 0.15, 0.3, 0.45, 0.6, 0.75, 0.9, 1].map(at => [
  at,
  (1 - at * at) ** 2.5,
]);

/** An ellipse that fades to nothing: the phones have no dependable blur. */
function Haze({x, y, rx, ry, color, opacity}) {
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

/** It spreads as far as the box allows; only the screen's own edge may cut it. */
export function GroundShadow({fit: {x, y, scale}, width, height}) {
  const centreY = y + 0.075 * scale;
  return (
    <Haze
      x={x}
      y={centreY}
      rx={Math.min(0.76 * scale, Math.max(x, width - x))}
      ry={Math.min(0.2 * scale, height - centreY)}
      color={GROUND_SHADOW}
      opacity={0.62}
    />
  );
}

/** The glow and the shadow, in an Svg of their own so that a turn never repaints them. */
export const Backdrop = memo(function Backdrop({
  width,
  height,
  canvasFit,
  canvasX,
  character,
}) {
  const fit = {...canvasFit, x: canvasX + canvasFit.x};
  const y = fit.y - 0.42 * fit.scale;
  const place = {width, height, style: StyleSheet.absoluteFill};
  return (
    <>
      <Animated.View key={character} entering={FadeIn} style={place.style}>
        <Svg {...place}>
          <Haze
            x={fit.x}
            y={y}
            rx={Math.min(0.95 * fit.scale, Math.max(fit.x, width - fit.x))}
            ry={Math.min(y, height - y, 0.8 * fit.scale)}
            color={glowOf(character)}
            opacity={character ? 0.72 : 1}
          />
        </Svg>
      </Animated.View>
      <Svg {...place}>
        <GroundShadow {...{fit, width, height}} />
      </Svg>
    </>
  );
});
