import {useId, useMemo} from 'react';
import {LinearGradient, RadialGradient, Stop} from 'react-native-svg';

/** Gradient ids of one drawing's own: on the web they share the whole page. */
export function usePaintNames() {
  const prefix = useId();
  return useMemo(() => {
    const idOf = name => `${prefix}${name}`.replace(/\W/g, '_');
    return {idOf, paint: name => `url(#${idOf(name)})`};
  }, [prefix]);
}

/** `place` is a line or, with an `r`, a circle; a stop is `[offset, colour, opacity]`. */
export function gradient(id, place, stops) {
  const Gradient = place.r ? RadialGradient : LinearGradient;
  return (
    <Gradient key={id} id={id} gradientUnits="userSpaceOnUse" {...place}>
      {stops.map(([offset, color, opacity]) => (
        <Stop
          key={offset}
          offset={offset}
          stopColor={color}
          stopOpacity={opacity}
        />
      ))}
    </Gradient>
  );
}
