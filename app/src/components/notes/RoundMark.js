import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {inkColor} from './inkColor.js';

// The drawings' 24 by 24 grid, with a margin that keeps them inside the disc.
const VIEW_BOX = '-3.5 -3.5 31 31';
const PEN = {fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round'};

// A drawing is up to three paths: a filled `body`, `cuts` through it in the
// disc's colour, and `lines` of ink on top.
export const RoundMark = memo(function Mark({drawing, color, size}) {
  const {body, cuts, lines} = drawing;
  const ink = inkColor(color);
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: color,
  };
  return (
    <View aria-hidden style={disc}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {body ? <Path d={body} fill={ink} /> : null}
        {cuts ? (
          <Path {...PEN} d={cuts} stroke={color} strokeWidth={0.95} />
        ) : null}
        {lines ? (
          <Path {...PEN} d={lines} stroke={ink} strokeWidth={1.3} />
        ) : null}
      </Svg>
    </View>
  );
});
