import {Defs, G} from 'react-native-svg';
import {GlassPaints, LiquidPaint} from './GlassPaints';
import {usePaintNames} from './paint';
import {LIGHT, glassOf} from './palette';

const SIDES = [0, 1, 2, 3];
const BOTTOM_UP = [2, 1, 0];

/**
 * The paint of every shape in a frame, from the back to the front. `shape(name,
 * fill)` draws one of them, so the live and the still pyramid share this.
 */
export function Glass({fit, bands, family, shape}) {
  const {idOf, paint} = usePaintNames();
  const {tint, rim} = glassOf(family);
  const hairline = Math.min(1, fit.scale / 110);
  const eachSide = name => SIDES.map(side => shape(`${name}${side}`));

  return (
    <G strokeLinejoin="round" strokeLinecap="round" strokeWidth={hairline}>
      <Defs>
        <GlassPaints {...{idOf, fit, tint}} />
        {bands.map(({key, tier, color}) => (
          <LiquidPaint key={key} id={idOf(key)} {...{fit, tier, color}} />
        ))}
      </Defs>
      {BOTTOM_UP.map(tier => (
        <G key={tier}>
          <G fill={paint('body')} stroke={rim} strokeOpacity={0.6}>
            {shape(`body${tier}`)}
          </G>
          <G stroke={LIGHT} strokeOpacity={0.4} strokeWidth={hairline * 0.6}>
            {bands
              .filter(band => band.tier === tier)
              .map(({key}) => shape(key, paint(key)))}
          </G>
          <G fill={paint(`surface${tier}`)}>{shape(`surface${tier}`)}</G>
        </G>
      ))}
      <G fill={tint} fillOpacity={0.14} stroke={rim} strokeOpacity={0.2}>
        {shape('floors')}
      </G>
      <G fill={paint('facet')}>{eachSide('facet')}</G>
      <G fill={paint('shade')}>{eachSide('shade')}</G>
      <G fill={paint('gleam')}>{shape('gleam')}</G>
      <G fill="none" stroke={LIGHT} strokeOpacity={0.9}>
        {shape('edges')}
      </G>
    </G>
  );
}
